import type { OfferAnswer } from '@kelok/core';

import type { PictureSubject } from './pictures/pictureSubjects';
import type { SeededUsername } from './seedRiders';

export type SampleContent =
  string | { picture: PictureSubject } | { amountMinor: number; answer?: OfferAnswer };

/** A thread between the first test login, `self`, and `peer`. */
export interface SampleChat {
  peer: SeededUsername;
  listingTitle?: string;
  /** How many of the last messages `self` has not read. */
  unreadCount?: number;
  isMuted?: boolean;
  messages: [ageMinutes: number, sender: 'self' | 'peer', content: SampleContent][];
}

export const SAMPLE_CHATS: SampleChat[] = [
  {
    peer: 'linh_danang',
    unreadCount: 2,
    messages: [
      [1510, 'peer', 'Clouds lifted right at the top today'],
      [1509, 'peer', { picture: 'road_hai_van' }],
      [1490, 'self', 'And I was stuck in the office. Sunday?'],
      [1484, 'peer', 'Chủ nhật nhé! I’ll ask Minh too.'],
      [41, 'self', 'Forecast is dry until noon. Where do we meet?'],
      [7, 'peer', 'Nam Ô petrol station, 6:00. Full tank.'],
      [6, 'peer', 'Cà phê muối in Lăng Cô is on me'],
    ],
  },
  {
    peer: 'minh_cb500',
    listingTitle: 'KTM RC 390, 2019',
    unreadCount: 1,
    messages: [
      [95, 'self', { amountMinor: 88_000_000, answer: 'declined' }],
      [80, 'self', 'Fair enough. How is the front brake?'],
      [62, 'peer', { picture: 'part_fork_brake_disc' }],
      [61, 'peer', 'New pads and disc in November.'],
      [24, 'peer', { amountMinor: 92_000_000 }],
    ],
  },
  {
    peer: 'linh_danang',
    listingTitle: 'Slip-on exhaust',
    messages: [
      [190, 'peer', 'Is the baffle still in it? My neighbours are light sleepers.'],
      [176, 'self', 'Yes, and it comes with the spare springs.'],
      [170, 'peer', { amountMinor: 4_000_000 }],
    ],
  },
  {
    peer: 'ploy_cnx',
    messages: [
      [1620, 'self', 'I’m in Chiang Mai next month. How many days for the Mae Hong Son loop?'],
      [1570, 'peer', 'Four if you stop for coffee. 1,864 bends!'],
      [1569, 'peer', 'มาถึงแล้วทักมานะ เดี๋ยวพาขึ้นดอย'],
    ],
  },
  {
    peer: 'budi_minang',
    isMuted: true,
    unreadCount: 1,
    messages: [
      [4400, 'self', 'Is Kelok 44 really 44 hairpins?'],
      [4380, 'peer', 'Numbered and all, bro. This is the view from the top.'],
      [4379, 'peer', { picture: 'road_volcano' }],
    ],
  },
  {
    peer: 'jun_rizal',
    messages: [
      [8700, 'peer', 'Which tyres did you end up with for the wet season?'],
      [8650, 'self', 'Sport-touring ones. No slides so far.'],
    ],
  },
];
