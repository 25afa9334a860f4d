import { APPLE_RETURN_HOST } from '@kelok/core';

/** The link that ends Apple's web flow is for the waiting sign-in, and names no screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(`kelok://${APPLE_RETURN_HOST}`)) return path;
  return initial ? '/' : null;
}
