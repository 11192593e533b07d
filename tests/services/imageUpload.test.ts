import { Paths } from 'expo-file-system';
import { Networking } from 'react-native';
import { createApiClient } from '@/src/lib/api/client';
import { uploadImage } from '@/src/lib/api/images';
import { createFilePhotoStorage } from '@/src/services/photoStorage';
import { buildImage } from '../support/builders';

// axios reads both globals when it loads. With React Native's, only the native module is a mock.
jest.mock('axios', () => {
  Object.assign(globalThis, {
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
    XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  });
  return jest.requireActual('axios');
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(() => ({ remove() {} })), sendRequest: jest.fn() },
}));

const REQUEST_ID = 1;
const nativeNetworking = jest.mocked(Networking);

function emitNativeEvent(eventName: string, ...values: unknown[]) {
  for (const [name, listener] of nativeNetworking.addListener.mock.calls) {
    if (name === eventName) listener([REQUEST_ID, ...values]);
  }
}

async function startUpload() {
  const formData = new FormData();
  formData.append('id', 'image-1');
  await createFilePhotoStorage(Paths.document).appendUploadPart(formData, 'a.jpg');
  const onProgress = jest.fn();
  const upload = uploadImage(createApiClient('https://api.example.com'), '1', formData, onProgress);
  await jest.advanceTimersByTimeAsync(0);
  const [, , , headers, body, , , , reportRequestId] = nativeNetworking.sendRequest.mock.lastCall;
  reportRequestId(REQUEST_ID);
  return { upload, onProgress, headers, body };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('the native module receives the photo as a file URI part', async () => {
  const { body } = await startUpload();

  expect(body.getParts()).toMatchObject([
    { fieldName: 'id', string: 'image-1' },
    { fieldName: 'file', uri: 'file:///mock/document/a.jpg' },
  ]);
});

test('the native module is left to set the multipart content type', async () => {
  const { headers } = await startUpload();

  expect(headers).toEqual({ accept: 'application/json, text/plain, */*' });
});

test('native progress is reported as a fraction', async () => {
  const { onProgress } = await startUpload();

  emitNativeEvent('didSendNetworkData', 250, 1000);

  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});

test('the native response resolves the upload', async () => {
  const { upload } = await startUpload();

  emitNativeEvent('didReceiveNetworkResponse', 200, {}, null);
  emitNativeEvent('didReceiveNetworkData', JSON.stringify(buildImage({ width: 1536 })));
  emitNativeEvent('didCompleteNetworkResponse', null, false);
  await jest.advanceTimersByTimeAsync(0);

  expect(await upload).toMatchObject({ width: 1536 });
});
