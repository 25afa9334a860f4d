import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are Argon2id with 19 MiB and 2 passes, which is OWASP's minimum. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
