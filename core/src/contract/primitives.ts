import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;
/** Up to nanoseconds. ISO 8601 allows a fraction of any length, but PostgreSQL does not. */
const MAX_TIMESTAMP_LENGTH = 30;
const DECIMAL_NUMBER = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** Counts code points of the NFC form, so that an emoji or a Vietnamese letter counts once. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** PostgreSQL stores neither NUL nor a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}

/** Text typed by a rider: trimmed, in NFC, with its length measured by `countCharacters`. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(minLength)
    .refine(isStorableText, 'contains NUL or a lone surrogate')
    .superRefine((text, context) => {
      if (countCharacters(text) > maxLength) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          inclusive: true,
        });
      }
    })
    .meta({ maxLength });
}

/** A value that a program issued, such as a session token or a signature. */
export function createTokenSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[ -~]+$/, 'is empty or is not printable ASCII');
}

/** A number in a path or a query. `z.coerce` would read an empty value as 0. */
export function createUrlNumberSchema(schema: z.ZodNumber): z.ZodType<number, number> {
  return z.preprocess(
    (value: number) => (DECIMAL_NUMBER.test(String(value)) ? Number(value) : value),
    schema,
  );
}

export const MAX_SEARCH_TEXT_LENGTH = 80;
export const searchTextSchema = createTextSchema(0, MAX_SEARCH_TEXT_LENGTH);

export const idSchema = z.uuid().toLowerCase();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const timestampSchema = z.iso
  .datetime()
  .max(MAX_TIMESTAMP_LENGTH)
  .refine((timestamp) => timestamp >= '1900', 'is before the year 1900');

export const utcOffsetMinutesSchema = z.int().min(-720).max(840);

export const pageQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: createUrlNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
