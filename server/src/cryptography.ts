import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import type { Config } from './config';

/** A token has 256 random bits, so the fast, unsalted `calculateSha256` is enough to store it. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function calculateSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function createMessageHmac(config: Config, message: string): ReturnType<typeof createHmac> {
  return createHmac('sha256', config.SECRET_KEY).update(message);
}

/** `message` starts with the name of its purpose, so that a signature is valid for no other. */
export function createSignature(config: Config, message: string): Buffer {
  return createMessageHmac(config, message).digest();
}

/** `createSignature` as text. It allocates no Buffer, which is a third of the cost. */
export function createBase64UrlSignature(config: Config, message: string): string {
  return createMessageHmac(config, message).digest('base64url');
}

/** Compares in constant time. */
export function isSameSignature(actual: Buffer, expected: Buffer): boolean {
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
