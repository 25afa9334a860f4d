import { usernameSchema } from '../account/accountContract';
import { countCharacters } from '../contract/primitives';

export const MAX_TAG_LENGTH = 60;

export interface TextToken {
  type: 'plain' | 'hashtag' | 'mention';
  /** As written, in NFC, with its sign. */
  text: string;
  /** The lower-case tag or username without its sign; empty for plain text. */
  value: string;
}

// URLs and Latin words are matched so that a sign inside one is consumed, as in an e-mail address.
// Thai words are not: Thai has no spaces, so a sign directly after a Thai letter starts a token.
const TOKEN_PATTERN =
  /(?:https?:\/\/|www\.)\S+|[#＃]([\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*)|[@＠]([\p{Script=Latin}\d_]*)|[\p{Script=Latin}\d_]+[@#]*/giu;

export function normalizeTag(tag: string): string {
  return tag
    .trim()
    .replace(/^[#＃]/, '')
    .toLowerCase()
    .normalize('NFC');
}

function classifyMatch([text, tag, username]: RegExpExecArray): TextToken | null {
  if (tag && /\p{L}/u.test(tag) && countCharacters(normalizeTag(tag)) <= MAX_TAG_LENGTH) {
    return { type: 'hashtag', text, value: normalizeTag(tag) };
  }
  if (username && usernameSchema.safeParse(username).success) {
    return { type: 'mention', text, value: username.toLowerCase() };
  }
  return null;
}

/** Splits the NFC form of `text`; the tokens' texts concatenate to it. */
export function tokenizeText(text: string): TextToken[] {
  const normalized = text.normalize('NFC');
  const tokens: TextToken[] = [];
  let plainStartIndex = 0;
  for (const match of normalized.matchAll(TOKEN_PATTERN)) {
    const token = classifyMatch(match);
    if (!token) continue;
    const plainText = normalized.slice(plainStartIndex, match.index);
    tokens.push({ type: 'plain', text: plainText, value: '' }, token);
    plainStartIndex = match.index + token.text.length;
  }
  tokens.push({ type: 'plain', text: normalized.slice(plainStartIndex), value: '' });
  return tokens.filter((token) => token.text !== '');
}

function extractValues(text: string, type: TextToken['type']): string[] {
  const tokens = tokenizeText(text).filter((token) => token.type === type);
  return [...new Set(tokens.map(({ value }) => value))];
}

/** Unique, lower-case, in NFC and without the sign. */
export function extractHashtags(text: string): string[] {
  return /[#＃]/.test(text) ? extractValues(text, 'hashtag') : [];
}

/** Unique, lower-case and without the sign. */
export function extractMentions(text: string): string[] {
  return extractValues(text, 'mention');
}

/** Rewrites each mention whose username is a key of `newUsernames`. */
export function renameMentions(text: string, newUsernames: ReadonlyMap<string, string>): string {
  if (newUsernames.size === 0) return text;
  return tokenizeText(text)
    .map((token) => {
      const username = token.type === 'mention' && newUsernames.get(token.value);
      return username ? `@${username}` : token.text;
    })
    .join('');
}

export interface PartialMention {
  /** What is typed between the sign and the caret. */
  prefix: string;
  /** The range of the whole mention, sign included. */
  startIndex: number;
  endIndex: number;
}

/** Returns the mention that is being typed at `caretIndex`, if any. */
export function findPartialMention(text: string, caretIndex: number): PartialMention | null {
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [matchedText, , username] = match;
    const endIndex = match.index + matchedText.length;
    if (username !== undefined && match.index < caretIndex && caretIndex <= endIndex) {
      const prefix = text.slice(match.index + 1, caretIndex).toLowerCase();
      return { prefix, startIndex: match.index, endIndex };
    }
  }
  return null;
}

export function completeMention(text: string, mention: PartialMention, username: string): string {
  const textAfter = text.slice(mention.endIndex).replace(/^ /, '');
  return `${text.slice(0, mention.startIndex)}@${username} ${textAfter}`;
}
