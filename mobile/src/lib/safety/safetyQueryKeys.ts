export const safetyQueryKeys = {
  contacts: ['safety', 'contacts'],
  alerts: ['safety', 'alerts'],
};
