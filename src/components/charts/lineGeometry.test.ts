import { createLineGeometry } from './lineGeometry';

const size = { width: 112, height: 112 };

test('a zero-based chart spans from zero to the largest value of any series', () => {
  const geometry = createLineGeometry({ ...size, seriesList: [[5], [10, 20]], isZeroBased: true });

  expect([0, 10, 20].map(geometry.getY)).toEqual([106, 56, 6]);
});

test('a constant series is a line through the middle', () => {
  const geometry = createLineGeometry({ ...size, seriesList: [[7, 7]], isZeroBased: false });

  expect(geometry.getLinePath([7, 7])).toBe('M6,56L106,56');
});

test('a position maps to the nearest index within the series', () => {
  const geometry = createLineGeometry({ ...size, seriesList: [[1, 2, 3]], isZeroBased: false });

  expect([-50, 60, 500].map(geometry.getIndex)).toEqual([0, 1, 2]);
});
