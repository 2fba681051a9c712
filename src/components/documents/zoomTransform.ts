export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation of `x` and `y`. */
interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The content's size at a scale of 1. It is centred in the viewport. */
  content: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;
const DEFAULT_TAP_SCALE = 2;
const MIN_TAP_SCALE = 1.3;

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The largest size with `aspectRatio` (width over height) that fits `viewport`. */
export function getContainedSize(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** A long receipt fills the width, which keeps each item and its price in view together. */
export function getTapScale({ viewport, content }: ZoomBounds): number {
  const fullWidthScale = Math.min(viewport.width / content.width, MAX_SCALE);
  return fullWidthScale >= MIN_TAP_SCALE ? fullWidthScale : DEFAULT_TAP_SCALE;
}

/** Moves the content by `offset`, stopping where its edge meets the viewport's. */
export function translateContent(
  transform: ZoomTransform,
  offset: Point,
  { viewport, content }: ZoomBounds,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(content.width * transform.scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * transform.scale - viewport.height, 0) / 2;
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
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + bounds.viewport.width / 2 - focalPoint.x) * growth,
    y: (transform.y + bounds.viewport.height / 2 - focalPoint.y) * growth,
  };
  return translateContent({ ...transform, scale }, offset, bounds);
}
