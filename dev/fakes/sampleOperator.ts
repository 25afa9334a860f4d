export const SAMPLE_OPERATOR = { name: 'Example Rides Ltd', address: '1 Example Road, Singapore' };

export const SAMPLE_OPERATOR_ENVIRONMENT = {
  EXPO_PUBLIC_OPERATOR_NAME: SAMPLE_OPERATOR.name,
  EXPO_PUBLIC_OPERATOR_ADDRESS: SAMPLE_OPERATOR.address,
};
