export const LEGAL_DOCUMENTS = ['guidelines', 'privacy', 'terms'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];
