import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import type { Config } from './config';

/** A token has 256 random bits, so the fast, unsalted `calculateSha256` is enough to store it. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function calculateSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** `message` starts with the name of its purpose, so that a signature is valid for no other. */
export function createSignature(config: Config, message: string): Buffer {
  return createHmac('sha256', config.SECRET_KEY).update(message).digest();
}

/** Compares in constant time. */
export function isSameSignature(actual: Buffer, expected: Buffer): boolean {
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
