// The export names are stored in the database, and give the order. Never change a released one.
export * as m010_accounts from './010_accounts';
export * as m015_platform_sign_in from './015_platform_sign_in';
export * as m020_rides from './020_rides';
export * as m025_search from './025_search';
export * as m030_media from './030_media';
export * as m040_riders from './040_riders';
export * as m045_garage from './045_garage';
export * as m050_safety from './050_safety';
export * as m060_notifications from './060_notifications';
export * as m065_support from './065_support';
export * as m070_ride_privacy from './070_ride_privacy';
export * as m080_feed from './080_feed';
export * as m090_listings from './090_listings';
export * as m091_listingSearch from './091_listingSearch';
export * as m100_chat from './100_chat';
export * as m110_moderation from './110_moderation';
export * as m120_groups from './120_groups';
