import * as fc from 'fast-check';
import {
  fitPhoto,
  getCoveringCenter,
  layOutCrop,
  layOutMarks,
  listMarkedObservations,
  measureDistance,
  type Point,
  type Size,
} from '@/src/lib/investigations/marks';
import { buildImage, buildRecord, buildResult } from '@/tests/support/builders';

const PARAMETERS = { seed: 20270109, numRuns: 200 };
const SMALLEST_FRAME = { width: 320, height: 200 };

const sideArbitrary = fc.integer({ min: 200, max: 2048 });
const sizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
const coordinateArbitrary = fc.integer({ min: 0, max: 1000 });
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

function layOutPoints(points: Point[], size: Size, frame: Size) {
  const image = buildImage(size);
  const observations = points.map((point, index) => ({
    number: index + 1,
    text: '',
    image,
    point,
  }));
  return layOutMarks(observations, image, frame);
}

describe('listMarkedObservations', () => {
  const [firstImage, secondImage] = [buildImage(), buildImage()];
  const images = [firstImage, secondImage];
  const mark = { photoNumber: 1, point: { x: 100, y: 200 } };

  test('resolves a photo number through analyzedImageIds', () => {
    const result = buildResult({
      analyzedImageIds: [secondImage.id],
      observations: ['Grey.'],
      observationMarks: [mark],
    });

    expect(listMarkedObservations(buildRecord({ images, result }))).toEqual([
      { number: 1, text: 'Grey.', image: secondImage, point: { x: 100, y: 200 } },
    ]);
  });

  test('uses the pending marks during a run', () => {
    const pending = { pendingObservations: ['Grey.'], pendingObservationMarks: [mark] };

    expect(listMarkedObservations(buildRecord({ images, result: null, ...pending }))).toEqual([
      { number: 1, text: 'Grey.', image: firstImage, point: { x: 100, y: 200 } },
    ]);
  });
});

test.each([
  ['panorama', { width: 2000, height: 500 }, { left: 0, top: 100, width: 400, height: 100 }],
  ['core column', { width: 200, height: 2000 }, { left: 185, top: 0, width: 30, height: 300 }],
])('fitPhoto centres a whole %s', (_, photo, expectedRect) => {
  expect(fitPhoto(photo, { width: 400, height: 300 })).toEqual(expectedRect);
});

describe('layOutMarks', () => {
  test('centres a ring on its point in a letterboxed photo', () => {
    const portrait = { width: 1000, height: 2000 };

    const [mark] = layOutPoints([{ x: 200, y: 500 }], portrait, { width: 400, height: 300 });

    expect(mark?.ringCenter).toEqual({ x: 155, y: 150 });
  });

  test('omits the marks of other photos', () => {
    const observations = [{ number: 1, text: '', image: buildImage(), point: { x: 1, y: 1 } }];

    expect(layOutMarks(observations, buildImage(), SMALLEST_FRAME)).toEqual([]);
  });

  const pointsArbitrary = fc.oneof(
    fc.array(pointArbitrary, { minLength: 2, maxLength: 12 }),
    pointArbitrary.map((point) => Array<Point>(12).fill(point)),
  );
  const badgesArbitrary = fc
    .tuple(pointsArbitrary, sizeArbitrary)
    .map(([points, size]) =>
      layOutPoints(points, size, SMALLEST_FRAME).map(({ badgeCenter }) => badgeCenter),
    );

  test('keeps the touch target of every badge inside the frame', () => {
    fc.assert(
      fc.property(badgesArbitrary, (badges) => {
        const margins = badges.flatMap(({ x, y }) => [x, y, 320 - x, 200 - y]);

        expect(Math.min(...margins)).toBeGreaterThanOrEqual(22);
      }),
      PARAMETERS,
    );
  });

  test('keeps badges 44 points apart', () => {
    fc.assert(
      fc.property(badgesArbitrary, (badges) => {
        const distances = badges.flatMap((badge, index) =>
          badges.slice(0, index).map((other) => measureDistance(badge, other)),
        );

        expect(Math.min(...distances)).toBeGreaterThanOrEqual(44);
      }),
      PARAMETERS,
    );
  });
});

describe('layOutCrop', () => {
  const square = { width: 1000, height: 1000 };

  test('centres the point in the window', () => {
    expect(layOutCrop(square, { x: 500, y: 250 }, 52)).toEqual({
      left: -174,
      top: -74,
      width: 400,
      height: 400,
    });
  });

  test('shifts the window inside the photo near an edge', () => {
    expect(layOutCrop(square, { x: 40, y: 500 }, 52).left).toBe(0);
  });

  test('fills the window for any point', () => {
    fc.assert(
      fc.property(sizeArbitrary, pointArbitrary, (size, point) => {
        const { left, top, width, height } = layOutCrop(size, point, 52);

        expect(Math.max(left, top)).toBeLessThanOrEqual(0);
        expect(Math.min(left + width, top + height)).toBeGreaterThan(51.999);
      }),
      PARAMETERS,
    );
  });
});

describe('getCoveringCenter', () => {
  const photoRect = { left: 0, top: 100, width: 400, height: 200 };
  const viewSize = { width: 100, height: 160 };

  test('returns a focus that is far from the edges', () => {
    expect(getCoveringCenter({ x: 150, y: 190 }, photoRect, viewSize)).toEqual({ x: 150, y: 190 });
  });

  test('shifts inwards from a corner', () => {
    expect(getCoveringCenter({ x: 10, y: 290 }, photoRect, viewSize)).toEqual({ x: 50, y: 220 });
  });

  test('centres a photo that is shorter than the view', () => {
    expect(getCoveringCenter({ x: 150, y: 110 }, photoRect, { width: 100, height: 300 }).y).toBe(
      200,
    );
  });
});
