export const SAMPLE_OPERATOR = { name: 'Example Rides Ltd', address: '1 Example Road, Singapore' };
