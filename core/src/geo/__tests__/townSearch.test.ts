import { expect, test } from 'vitest';

import { findNamedTown, findPlaceName, searchTowns } from '../townSearch';

test.each([
  ['dalat', 'Da Lat'],
  ['ĐÀ LẠT', 'Da Lat'],
  ['sai gon', 'Ho Chi Minh City'],
  ['เชียงใหม', 'Chiang Mai'],
])('finds %s as %s', (searchText, expectedName) => {
  expect(searchTowns(searchText).map(({ name }) => name)).toEqual([expectedName]);
});

test('finds the town in an address', () => {
  expect(findNamedTown('Hải Châu, Đà Nẵng').name).toBe('Da Nang');
});

test.each(['', 'Vĩnh Long'])('finds no town in "%s"', (text) => {
  expect(findNamedTown(text)).toBeUndefined();
});

test.each([
  ['th', 'เชียงใหม่'],
  ['vi', 'Chiang Mai'],
])('names a position in language %s as %s', (language, expectedName) => {
  expect(findPlaceName({ lat: 18.8, lng: 98.95 }, language)).toBe(expectedName);
});

test('gives no name to a position far from every town', () => {
  expect(findPlaceName({ lat: 19.36, lng: 98.44 }, 'en')).toBeNull();
});
