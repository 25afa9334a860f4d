/** Writes to the device log. Pass no token and no coordinate in `message`. */
export function logError(message: string, error: unknown): void {
  console.error(message, error);
}
