import { createFileName } from '../createFileName';

test.each([
  ['Đèo Hải Vân', 'Đèo Hải Vân.gpx'],
  ['ขี่ขึ้นดอย', 'ขี่ขึ้นดอย.gpx'],
  ['../a/b: 50%?', 'a b 50.gpx'],
  ['***', 'Kelok.gpx'],
])('%j becomes %j', (title, expected) => {
  expect(createFileName(title, 'gpx')).toBe(expected);
});
