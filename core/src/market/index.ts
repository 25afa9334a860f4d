export * from './listingContract';
export * from './localCurrency';
export * from './money';
export * from './priceInput';
