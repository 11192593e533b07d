import { encodePdfPhotos } from '@/src/lib/fieldbook/export/pdfPhotos';

/** Simulates photos of coarse rock, which take 400 kB of Base64 at 1,200 px. */
async function encodePhotos(photoCount: number) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({ id: `photo-${index}` }));
  const encodedPhotos = await encodePdfPhotos(photos, {
    imageCache: { getPhotoUri: async () => 'file:///cache/photo.jpg' },
    sharing: {
      encodePhoto: async (_uri, sidePx) => ({
        base64: 'A'.repeat(400_000 * (sidePx / 1200) ** 1.5),
        width: sidePx,
        height: sidePx,
      }),
    },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
  return [...encodedPhotos.values()];
}

test('30 photos keep 1,200 px', async () => {
  const photos = await encodePhotos(30);

  expect(new Set(photos.map(({ width }) => width))).toEqual(new Set([1200]));
});

test.each([31, 50, 200])('%i photos are scaled down to 12 MB in total', async (photoCount) => {
  const photos = await encodePhotos(photoCount);

  const totalLength = photos.reduce((sum, { base64 }) => sum + base64.length, 0);
  expect(totalLength).toBeGreaterThan(10_000_000);
  expect(totalLength).toBeLessThanOrEqual(12_000_000);
});
