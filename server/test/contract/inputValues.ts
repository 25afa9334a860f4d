import fc from 'fast-check';
import { z } from 'zod';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const RANDOM_VALUE_COUNT = 2;
/** Longer than any limit, and short enough for a URL. */
const UNBOUNDED_TEXT_LENGTH = 9000;
const SPECIAL_CHARACTERS = [...`%_\\'"?$:{}<>&@#\n\u202E\u0301\uFFFF🏍ไİ`];
const NESTED_ARRAY = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

/** Flattens unions and intersections; of a discriminated union, keeps the member of `sample`. */
function listVariants(schema, sample) {
  const members = schema.anyOf ?? schema.oneOf ?? (schema.type ? undefined : schema.allOf);
  if (members) return members.flatMap((member) => listVariants(member, sample));
  const isOtherMember = Object.entries(schema.properties ?? {}).some(
    ([name, property]) => 'const' in property && sample && sample[name] !== property.const,
  );
  return schema.type === 'null' || isOtherMember ? [] : [schema];
}

function listNestedFields(parentSchema, parentPath, parentSample) {
  return listVariants(parentSchema, parentSample).flatMap((parent) => {
    const children = parent.items
      ? [[0, parent.items]]
      : (parent.propertyNames?.enum.map((name) => [name, parent.additionalProperties]) ??
        Object.entries(parent.properties ?? {}));
    return children.flatMap(([name, child]) => {
      const [path, sample] = [[...parentPath, name], parentSample?.[name]];
      const fields = listVariants(child, sample).map((schema) => ({ path, schema, sample }));
      return [...fields, ...listNestedFields(child, path, sample)];
    });
  });
}

/** Lists each field of the operation's contract, with its JSON Schema and its value in `request`. */
export function listFields(operation, request) {
  return ['params', 'query', 'body']
    .filter((part) => operation[part])
    .flatMap((part) => listNestedFields(z.toJSONSchema(operation[part]), [part], request[part]));
}

export function replaceField(parent, [name, ...path], value) {
  const child = path.length > 0 ? replaceField(parent?.[name], path, value) : value;
  return Object.assign(typeof name === 'number' ? [...(parent ?? [])] : { ...parent }, {
    [name]: child,
  });
}

function encodeCursor(value) {
  return Buffer.from(JSON.stringify([value, UNKNOWN_ID])).toString('base64url');
}

function listInvalidTexts({ path, schema, sample = 'a' }) {
  const texts = [`${sample}\0`, 'a'.repeat((schema.maxLength ?? UNBOUNDED_TEXT_LENGTH) + 1)];
  // A URL cannot encode a lone surrogate.
  if (path[0] === 'body') texts.push(`${sample}\uD83D`, 1);
  if (path[1] === 'cursor')
    texts.push('not a cursor', encodeCursor('\0'), encodeCursor('2026-02-30T00:00:00Z'));
  if (schema.format === 'uuid') texts.push(UNKNOWN_ID.slice(1));
  if (schema.format === 'date') texts.push('2001-02-30', '0000-01-01');
  if (schema.format === 'date-time') {
    texts.push(
      '2026-02-30T00:00:00Z',
      '0000-01-01T00:00:00Z',
      `2026-06-14T01:00:00.${'0'.repeat(500)}Z`,
    );
  }
  return texts;
}

/** Returns values that the server must refuse for `field`. */
export function listInvalidValues(field) {
  const { type, minimum, maximum, maxItems } = field.schema;
  const [part] = field.path;
  const values = part === 'body' ? [NESTED_ARRAY] : [];
  if (type === 'string') return [...values, ...listInvalidTexts(field)];
  if (type === 'array') values.push(Array(maxItems + 1).fill(field.sample?.[0] ?? UNKNOWN_ID));
  if (type === 'number' || type === 'integer') values.push(minimum - 1, maximum + 1, 1e308, -1e308);
  if (type === 'integer') values.push(Math.max(minimum, 0) + 0.5);
  if (part === 'query') values.push('');
  return [...values, 'text'];
}

/** Returns values at the edges of the schema of `field`, which the server may accept or refuse. */
export function listExtremeValues({ path, schema }) {
  const { type, format, minimum, maximum, maxLength } = schema;
  if (schema.enum) return schema.enum;
  if (type === 'integer') return [minimum, maximum];
  if (type === 'number') {
    const numbers = fc.double({ min: minimum, max: maximum, noNaN: true });
    return [minimum, maximum, Number.MIN_VALUE, ...fc.sample(numbers, 1)];
  }
  if (type !== 'string') return [];
  if (path[1] === 'cursor') {
    return [0.5, Number.MIN_VALUE, 1e308, 2 ** 31 - 1, '9999-12-31T23:59:59.999Z'].map(
      encodeCursor,
    );
  }
  if (format === 'uuid') return [UNKNOWN_ID];
  if (format === 'date') return ['1900-01-01', '9999-12-31'];
  if (format === 'date-time') return ['1900-01-01T00:00:00Z', '9999-12-31T23:59:59.9999Z'];
  const texts = fc.string({
    unit: fc.constantFrom(...SPECIAL_CHARACTERS),
    minLength: 20,
    maxLength: 30,
  });
  // U+FDFA has the longest compatibility decomposition, and a backslash escapes what follows it.
  return [
    `${'\uFDFA'.repeat(Math.min(maxLength ?? 20, 1000) - 1)}\\`,
    ...fc.sample(texts, RANDOM_VALUE_COUNT),
  ];
}
