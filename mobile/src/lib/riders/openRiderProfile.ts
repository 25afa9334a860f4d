import { router } from 'expo-router';

export function openRiderProfile(userId: string): void {
  router.push(`/rider/${userId}`);
}
