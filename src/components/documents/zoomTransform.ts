export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation of `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the content by `offset`, stopping where its edge meets the viewport's. */
export function translateContent(
  transform: ZoomTransform,
  offset: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (transform.scale - 1)) / 2;
  const maxY = (viewport.height * (transform.scale - 1)) / 2;
  return {
    scale: transform.scale,
    x: clampValue(transform.x + offset.x, -maxX, maxX),
    y: clampValue(transform.y + offset.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping the content under `focalPoint` (viewport coordinates) in position. */
export function scaleContent(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (transform.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return translateContent({ ...transform, scale }, offset, viewport);
}
