import { computeScaleBar, formatDistance } from '@/src/lib/geology/mapScale';

test.each([
  [0, 12, 1000, 52.3],
  [50.625, 12, 1000, 82.5],
  [60, 12, 500, 52.3],
  [-78, 12, 200, 50.3],
  [0, 5, 200_000, 81.8],
  [0, 18.5, 20, 94.7],
])(
  'at latitude %d and zoom %d, the scale bar shows %d m in %d points',
  (lat, zoom, meters, width) => {
    expect(computeScaleBar({ center: { lat, lon: 0 }, zoom })).toEqual({
      meters,
      width: expect.closeTo(width, 1),
    });
  },
);

test.each([
  [254, '250 m'],
  [996, '1 km'],
  [6679, '6.7 km'],
  [200_000, '200 km'],
])('formatDistance writes %d as "%s"', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
