import { createPersistedStore } from './createPersistedStore';

interface PendingChallenge {
  purpose: 'signUp' | 'passwordReset';
  challengeId: string;
  email: string;
}

interface SignUpProgress {
  hasCompletedWelcome: boolean;
  /** Set with the acceptance of the legal documents, and cleared once a rider has signed in. */
  birthDate: string | null;
  /** Stored because a low-memory phone kills the app while the rider reads the e-mail. */
  challenge: PendingChallenge | null;
}

export const useSignUpStore = createPersistedStore<SignUpProgress>('sign-up', {
  hasCompletedWelcome: false,
  birthDate: null,
  challenge: null,
});
