import type { EvidenceImage, Investigation } from '../api/generated/types.gen';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Rect extends Size {
  left: number;
  top: number;
}

export interface MarkedObservation {
  /** From 1, as candidates cite it. */
  number: number;
  text: string;
  image: EvidenceImage | null;
  /** In thousandths across and down `image`; null for the whole subject. */
  point: Point | null;
}

export interface MarkLayout {
  number: number;
  ringCenter: Point;
  badgeCenter: Point;
}

export const RING_DIAMETER = 48;
export const BADGE_DIAMETER = 24;

const POINT_RANGE = 1000;
/** One touch target, so that every badge can be tapped. */
const BADGE_SPACING = 44;
const BADGE_MARGIN = BADGE_SPACING / 2;
const BADGE_ORBIT_RADIUS = RING_DIAMETER / 2 + 3;
/** Clockwise from the right, in order of preference. */
const BADGE_ANGLES_DEGREES = [-45, -135, 45, 135, -90, 0, 180, 90];
/** The size of a feature, as a fraction of the side of a square with the photo's area. */
const FEATURE_FRACTION = 0.13;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Puts the analysed images first, so that a photo's position is its number in the model's text. */
export function listImages({ images, analyzedImageIds }: Investigation): EvidenceImage[] {
  return [
    ...analyzedImageIds.flatMap((imageId) => images.filter(({ id }) => id === imageId)),
    ...images.filter(({ id }) => !analyzedImageIds.includes(id)),
  ];
}

/** Returns the observations of the result, or else of the run in progress, with their marks. */
export function listMarkedObservations(record: Investigation): MarkedObservation[] {
  const { result } = record;
  const texts = result?.observations ?? record.pendingObservations ?? [];
  const marks = result?.observationMarks ?? record.pendingObservationMarks ?? [];
  const { analyzedImageIds } = result ?? record;
  return texts.map((text, index) => {
    const { photoNumber, point } = marks[index] ?? { photoNumber: 1, point: null };
    const image = record.images.find(({ id }) => id === analyzedImageIds[photoNumber - 1]) ?? null;
    return { number: index + 1, text, image, point };
  });
}

/** Returns the largest rectangle with the aspect ratio of `photo`, centred in `frame`. */
export function fitPhoto(photo: Size, frame: Size): Rect {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height };
}

/** Converts a point in thousandths to the coordinates in which `photoRect` is given. */
export function projectPoint(point: Point, photoRect: Rect): Point {
  return {
    x: photoRect.left + (point.x / POINT_RANGE) * photoRect.width,
    y: photoRect.top + (point.y / POINT_RANGE) * photoRect.height,
  };
}

function listRingPositions(ringCenter: Point): Point[] {
  return BADGE_ANGLES_DEGREES.map((degrees) => ({
    x: ringCenter.x + BADGE_ORBIT_RADIUS * Math.cos((degrees * Math.PI) / 180),
    y: ringCenter.y + BADGE_ORBIT_RADIUS * Math.sin((degrees * Math.PI) / 180),
  }));
}

/** Returns a grid over `frame`, nearest to `origin` first. */
function listGridPositions(origin: Point, frame: Size): Point[] {
  const listGridLines = (length: number): number[] =>
    Array.from({ length: length / BADGE_MARGIN }, (_, index) => (index + 1) * BADGE_MARGIN);
  return listGridLines(frame.width)
    .flatMap((x) => listGridLines(frame.height).map((y) => ({ x, y })))
    .sort((first, second) => measureDistance(first, origin) - measureDistance(second, origin));
}

function isInsideFrame({ x, y }: Point, frame: Size): boolean {
  return Math.min(x, y, frame.width - x, frame.height - y) >= BADGE_MARGIN;
}

/**
 * Positions the marks of `image` when it is fitted in `frame`. A ring is always centred on its
 * point. Its badge takes the first position that covers no other badge and no marked feature.
 */
export function layOutMarks(
  observations: MarkedObservation[],
  image: Size & { id: string },
  frame: Size,
): MarkLayout[] {
  const photoRect = fitPhoto(image, frame);
  const rings = observations.flatMap(({ number, point, image: markedImage }) =>
    point && markedImage?.id === image.id
      ? [{ number, ringCenter: projectPoint(point, photoRect) }]
      : [],
  );
  const marks: MarkLayout[] = [];
  const isFree = (position: Point): boolean =>
    isInsideFrame(position, frame) &&
    marks.every(({ badgeCenter }) => measureDistance(position, badgeCenter) >= BADGE_SPACING) &&
    rings.every(({ ringCenter }) => measureDistance(position, ringCenter) > BADGE_ORBIT_RADIUS - 1);
  for (const ring of rings) {
    const badgeCenter =
      listRingPositions(ring.ringCenter).find(isFree) ??
      listGridPositions(ring.ringCenter, frame).find(isFree) ??
      ring.ringCenter;
    marks.push({ ...ring, badgeCenter });
  }
  return marks;
}

/** Returns how much of `photo` a crop shows, in the units of `photo`. */
export function measureFeatureDiameter({ width, height }: Size): number {
  return FEATURE_FRACTION * Math.sqrt(width * height);
}

/**
 * Returns where to draw `photo` behind a round window of `diameter` to magnify `point`. Near an edge
 * the window shifts inwards, so that the photo always fills it.
 */
export function layOutCrop(photo: Size, point: Point, diameter: number): Rect {
  const scale = diameter / measureFeatureDiameter(photo);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const getOffset = (length: number, thousandths: number): number =>
    clampValue(diameter / 2 - (thousandths / POINT_RANGE) * length, diameter - length, 0);
  return { left: getOffset(width, point.x), top: getOffset(height, point.y), width, height };
}

/** Returns the centre nearest to `focus` at which the photo covers as much of `viewSize` as it can. */
export function getCoveringCenter(focus: Point, photoRect: Rect, viewSize: Size): Point {
  const { left, top, width, height } = photoRect;
  const marginX = Math.min(viewSize.width, width) / 2;
  const marginY = Math.min(viewSize.height, height) / 2;
  return {
    x: clampValue(focus.x, left + marginX, left + width - marginX),
    y: clampValue(focus.y, top + marginY, top + height - marginY),
  };
}
