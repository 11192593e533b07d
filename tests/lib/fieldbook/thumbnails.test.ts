import { buildImage, buildRecord, USER_ID } from '../../support/builders';
import { createErrorResponse, FakeResponse, throwNetworkError } from '../../support/fakeApi';
import {
  buildQueuedDraft,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

const IMAGE_ROUTE = 'GET /images/:storageKey';
const JPEG_RESPONSE = new FakeResponse(200, new ArrayBuffer(1), { 'content-type': 'image/jpeg' });

/** Launches with one record for each key, whose image is answered by `getResponse`. */
async function launchWithImages(
  storageKeys: string[],
  getResponse: (storageKey: string) => unknown,
) {
  const records = storageKeys.map((storageKey) =>
    buildRecord({ images: [buildImage({ storageKey })] }),
  );
  const context = await createUploadContext({ records });
  context.api.setHandler(IMAGE_ROUTE, ({ params }) => getResponse(params.storageKey));
  function listStoredKeys() {
    return [...context.services.photoStorage.paths].map((path) => path.split('/').at(-1)).sort();
  }
  return { ...(await launchSession(context)), context, records, listStoredKeys };
}

test('bad thumbnails do not stop the prefetch of the rest', async () => {
  const { listStoredKeys } = await launchWithImages(
    ['bad1.jpg', 'bad2.jpg', 'bad3.jpg', 'bad4.jpg', 'a.jpg', 'b.jpg'],
    (storageKey) =>
      storageKey.startsWith('bad') ? createErrorResponse(500, 'internal_error') : JPEG_RESPONSE,
  );

  await jest.advanceTimersByTimeAsync(2000);

  expect(listStoredKeys()).toEqual(['a.jpg', 'b.jpg']);
});

test('a thumbnail that failed is fetched later without a tap', async () => {
  const getResponse = jest
    .fn()
    .mockImplementationOnce(throwNetworkError)
    .mockReturnValue(JPEG_RESPONSE);
  const { listStoredKeys } = await launchWithImages(['a.jpg'], getResponse);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listStoredKeys()).toEqual(['a.jpg']);
});

test('an outage pauses the prefetch after three requests', async () => {
  const storageKeys = Array.from({ length: 40 }, (_, index) => `${index}.jpg`);

  const { context } = await launchWithImages(storageKeys, throwNetworkError);

  expect(context.api.listRequests(IMAGE_ROUTE)).toHaveLength(3);
});

test('a captive portal’s page is not stored as a thumbnail', async () => {
  const portalPage = new FakeResponse(200, new ArrayBuffer(1), { 'content-type': 'text/html' });

  const { listStoredKeys } = await launchWithImages(['a.jpg'], () => portalPage);

  expect(listStoredKeys()).toEqual([]);
});

test('a row and the prefetch share one download', async () => {
  const response = createDeferred<FakeResponse>();
  const { context, imageCache } = await launchWithImages(['a.jpg'], () => response.promise);

  const uri = imageCache.getPhotoUri({ storageKey: 'a.jpg' }, 'thumbnail');
  await jest.advanceTimersByTimeAsync(0);
  response.resolve(JPEG_RESPONSE);

  expect(await uri).toBe(`file:///documents/${USER_ID}/images/a.jpg`);
  expect(context.api.listRequests(IMAGE_ROUTE)).toHaveLength(1);
});

test('a thumbnail that arrives after its record was deleted is not stored', async () => {
  const response = createDeferred<FakeResponse>();
  const { fieldbookStore, records, listStoredKeys } = await launchWithImages(
    ['a.jpg'],
    () => response.promise,
  );

  await fieldbookStore.deleteRecords([records[0].id]);
  response.resolve(JPEG_RESPONSE);
  await jest.advanceTimersByTimeAsync(0);

  expect(listStoredKeys()).toEqual([]);
});

test('the uploaded photo is the fallback when the signal drops before its thumbnail arrives', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  context.api.setHandler(IMAGE_ROUTE, throwNetworkError);
  const { imageCache, listRecords } = await launchSession(context);

  const uri = await imageCache.getPhotoUri(listRecords()[0].images[0], 'thumbnail');

  expect(uri).toContain('/originals/');
});
