import { expect, test } from 'vitest';

import { routes } from '../../features';
import { createOpenApiDocument } from '../createOpenApiDocument';

const { paths } = createOpenApiDocument(routes, 'https://kelok.test');

test('gives a numeric query parameter its type, its range and whether it is required', () => {
  expect(paths['/listings'].get.parameters.find(({ name }) => name === 'lat')).toMatchObject({
    required: true,
    schema: { type: 'number', minimum: -90, maximum: 90 },
  });
});

test('gives a text its maximum length', () => {
  const { schema } = paths['/posts'].post.requestBody.content['application/json'];

  expect(schema.properties.text.maxLength).toBe(2000);
});

test('describes the multipart body of a photo upload', () => {
  const { schema } = paths['/media'].post.requestBody.content['multipart/form-data'];

  expect(schema.required).toEqual(['file']);
});
