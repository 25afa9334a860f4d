export * from './listingContract';
export * from './money';
export * from './priceInput';
