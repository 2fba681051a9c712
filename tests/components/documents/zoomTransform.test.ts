import {
  getContainedSize,
  getTapScale,
  IDENTITY_TRANSFORM,
  scaleContent,
  translateContent,
} from '~/components/documents/zoomTransform';

const viewport = { width: 400, height: 800 };
const bounds = { viewport, content: viewport };
const centre = { x: 200, y: 400 };

test('scaling at a corner keeps that corner in position', () => {
  const transform = scaleContent(IDENTITY_TRANSFORM, 2, { x: 0, y: 0 }, bounds);

  expect(transform).toEqual({ scale: 2, x: 200, y: 400 });
});

test.each([
  [100, 6],
  [0.1, 1],
])('a factor of %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleContent(IDENTITY_TRANSFORM, factor, centre, bounds).scale).toBe(expectedScale);
});

test("panning stops at the content's edge", () => {
  const transform = translateContent({ scale: 2, x: 0, y: 0 }, { x: -999, y: 30 }, bounds);

  expect(transform).toEqual({ scale: 2, x: -200, y: 30 });
});

test('a receipt that is narrower than the viewport pans only vertically', () => {
  const content = getContainedSize(1 / 8, viewport);

  const transform = translateContent(
    { scale: 2, x: 0, y: 0 },
    { x: 999, y: 999 },
    { viewport, content },
  );

  expect(transform).toEqual({ scale: 2, x: 0, y: 400 });
});

test.each([
  ['a long receipt', 1.5, 1 / 3],
  ['an A4 page', 2, 210 / 297],
])('a tap scales %s by %d', (_name, expectedScale, aspectRatio) => {
  const content = getContainedSize(aspectRatio, viewport);

  expect(getTapScale({ viewport, content })).toBeCloseTo(expectedScale);
});
