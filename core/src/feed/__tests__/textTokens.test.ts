import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  completeMention,
  extractHashtags,
  extractMentions,
  findPartialMention,
  renameMentions,
  tokenizeText,
} from '../textTokens';

test.each([
  ['#ขี่รถเที่ยว', ['ขี่รถเที่ยว']],
  ['ไปดอยวันนี้#เชียงใหม่', ['เชียงใหม่']],
  [`#phượt ${'#PHƯỢT'.normalize('NFD')}`, ['phượt']],
  ['#Touring, (#touring) #kelok44!', ['touring', 'kelok44']],
  ['#sunmori#bali🏍️', ['sunmori', 'bali']],
  ['＃touring', ['touring']],
  ['https://x.test/page#top C#sharp', []],
  ['rider #1 #️⃣one #', []],
  [`#${'a'.repeat(61)}`, []],
])('extractHashtags(%j) is %j', (text, expected) => {
  expect(extractHashtags(text)).toEqual(expected);
});

test.each([
  ['https://x.test/@budi a@budi.id hi @Sari.', ['sari']],
  ['@budi, @BUDI and (@sari_99)', ['budi', 'sari_99']],
  ['ขอบคุณ@ploy_cnxครับ', ['ploy_cnx']],
  ['josé@budi.id @sarí', []],
  [`@ab @${'a'.repeat(21)}`, []],
])('extractMentions(%j) is %j', (text, expected) => {
  expect(extractMentions(text)).toEqual(expected);
});

test('the tokens of any text concatenate to its NFC form', () => {
  const unit = fc.oneof(fc.constantFrom('#', '@', ' ', 'budi'), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const tokenTexts = tokenizeText(text).map((token) => token.text);
      expect(tokenTexts.join('')).toBe(text.normalize('NFC'));
    }),
  );
});

test('renameMentions rewrites mentions only', () => {
  const renamed = renameMentions('@Budi #budi a@budi.id', new Map([['budi', 'budi_baru']]));

  expect(renamed).toBe('@budi_baru #budi a@budi.id');
});

test.each([
  ['hi @', 4, ''],
  ['hi @Sa', 6, 'sa'],
  ['@sari ride', 3, 'sa'],
  ['@sari ride', 10, undefined],
  ['a@budi', 6, undefined],
])('the partial mention of %j at index %i has the prefix %j', (text, caretIndex, expected) => {
  expect(findPartialMention(text, caretIndex)?.prefix).toBe(expected);
});

test('completeMention replaces the whole mention at the caret', () => {
  const text = 'with @sar today';

  expect(completeMention(text, findPartialMention(text, 7), 'sari')).toBe('with @sari today');
});
