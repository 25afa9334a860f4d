import { z } from 'zod';

/** Without 0, O, D, Q, 1, I, L, 2, Z, 5, S, 8, B, 6, G, U and V, which are read as one another. */
export const INVITE_CODE_ALPHABET = '3479ACEFHJKMNPRTWXY';
export const INVITE_CODE_LENGTH = 8;

const CODE_CHARACTER = `[${INVITE_CODE_ALPHABET}]`;
const SEPARATORS = /[\s\p{Dash}\p{Cf}]/gu;
const INVITE_LINK = new RegExp(`/INVITE/(${CODE_CHARACTER}{${INVITE_CODE_LENGTH}})`);

/** Ignores case, spaces and hyphens, and finds the code in a pasted invitation link or message. */
function normalizeInviteCode(text: string): string {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  return INVITE_LINK.exec(upperCaseText)?.[1] ?? upperCaseText.replace(SEPARATORS, '');
}

export const inviteCodeSchema = z
  .string()
  .max(1000)
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^${CODE_CHARACTER}{${INVITE_CODE_LENGTH}}$`));

/** `KMNP3479` becomes `KMNP-3479`. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
