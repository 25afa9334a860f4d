import { router } from 'expo-router';

export function openTag(tag: string): void {
  router.push({ pathname: '/tag/[tag]', params: { tag } });
}
