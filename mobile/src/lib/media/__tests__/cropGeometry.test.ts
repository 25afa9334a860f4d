import { expect, test } from '@jest/globals';

import { calculateSquareCrop, clampTransform, zoomTransform } from '../cropGeometry';

const IMAGE = { width: 2000, height: 1000 };

test.each([
  ['the centre by default', { scale: 1, x: 0, y: 0 }, [500, 0, 1000]],
  ['the left edge after a drag to the right', { scale: 1, x: 150, y: 0 }, [0, 0, 1000]],
  ['a smaller square when zoomed', { scale: 2, x: 0, y: 0 }, [750, 250, 500]],
  ['inside the image at the far corner', { scale: 3, x: -750, y: -300 }, [1666, 667, 333]],
])('crops %s', (_title, transform, [originX, originY, side]) => {
  expect(calculateSquareCrop(IMAGE, 300, transform)).toEqual({
    originX,
    originY,
    width: side,
    height: side,
  });
});

test('stops a drag at the edge of the content', () => {
  const content = { width: 600, height: 300 };

  const transform = clampTransform({ scale: 1, x: 999, y: 999 }, content, {
    width: 300,
    height: 300,
  });

  expect(transform).toEqual({ scale: 1, x: 150, y: 0 });
});

test('a pinch keeps the point between the fingers still', () => {
  const { scale, x } = zoomTransform({ scale: 1, x: 0, y: 0 }, 2, { x: 40, y: 0 });

  expect(40 * scale + x).toBe(40);
});
