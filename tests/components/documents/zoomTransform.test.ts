import {
  IDENTITY_TRANSFORM,
  scaleContent,
  translateContent,
} from '~/components/documents/zoomTransform';

const viewport = { width: 400, height: 800 };
const centre = { x: 200, y: 400 };

test('scaling at a corner keeps that corner in position', () => {
  const transform = scaleContent(IDENTITY_TRANSFORM, 2, { x: 0, y: 0 }, viewport);

  expect(transform).toEqual({ scale: 2, x: 200, y: 400 });
});

test.each([
  [100, 6],
  [0.1, 1],
])('a factor of %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleContent(IDENTITY_TRANSFORM, factor, centre, viewport).scale).toBe(expectedScale);
});

test("panning stops at the content's edge", () => {
  const transform = translateContent({ scale: 2, x: 0, y: 0 }, { x: -999, y: 30 }, viewport);

  expect(transform).toEqual({ scale: 2, x: -200, y: 30 });
});
