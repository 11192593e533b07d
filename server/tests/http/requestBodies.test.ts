import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { sampleJpeg } from '../support/images.js';
import { getInvestigation, prepareDraft } from '../support/investigations.js';
import { startPartialRequest } from '../support/partialRequest.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const server = await startTestServer();
const user = await signInUser(server);
const draft = await prepareDraft(user, { imageCount: 0 });
const uploadPath = `/investigations/${draft.id}/images`;

function startPost(path: string, headers = {}) {
  const authorization = `Bearer ${user.sessionToken}`;
  return startPartialRequest(server.url + path, {
    authorization,
    'Content-Type': JSON_TYPE,
    ...headers,
  });
}

/** Sends `body` in chunked encoding, so the server cannot know its size in advance. */
async function postBody(path: string, body: string | Buffer, headers = {}) {
  const { request, outcome } = await startPost(path, headers);
  request.end(body);
  return outcome;
}

test.each([
  [JSON_TYPE, '/investigations', 'body_too_large'],
  [MULTIPART_TYPE, uploadPath, 'image_too_large'],
])('rejects 1 GB of %s before the body is sent', async (contentType, path, expectedCode) => {
  const { outcome } = await startPost(path, { 'Content-Type': contentType, 'Content-Length': 1e9 });

  expect(await outcome).toMatchObject({ status: 413, body: { code: expectedCode } });
});

test('delivers the rejection to a client that keeps sending a 20 MB file', async () => {
  const { status, body } = await user.api
    .post(uploadPath)
    .attach('file', Buffer.alloc(20e6), 'a.jpg');

  expect([status, body.code]).toEqual([413, 'image_too_large']);
});

test.each([
  ['as sent', JSON.stringify({ note: 'x'.repeat(200_000) }), {}],
  ['once decompressed', gzipSync(Buffer.alloc(20e6, ' ')), { 'Content-Encoding': 'gzip' }],
])('rejects JSON that exceeds 100 kB %s', async (_name, body, headers) => {
  expect(await postBody('/investigations', body, headers)).toMatchObject({
    status: 413,
    body: { code: 'body_too_large' },
  });
});

test.each([
  ['truncated JSON', '{"title": "Sto', {}, 400],
  ['an empty body', '', {}, 400],
  ['null', 'null', {}, 400],
  ['deeply nested arrays', '['.repeat(40_000) + ']'.repeat(40_000), {}, 400],
  ['binary data', sampleJpeg, {}, 400],
  ['another content type', 'title=Stop', { 'Content-Type': 'text/plain' }, 400],
  ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }, 400],
  ['an unknown encoding', '{}', { 'Content-Encoding': 'rot13' }, 415],
  ['an unknown charset', '{}', { 'Content-Type': `${JSON_TYPE}; charset=koi8-r` }, 415],
])('rejects %s in place of a JSON object', async (_name, body, headers, expectedStatus) => {
  expect(await postBody('/investigations', body, headers)).toMatchObject({
    status: expectedStatus,
    body: { code: 'invalid_request' },
  });
});

test.each([
  ['has no boundary', 'multipart/form-data', 'abc'],
  ['ends inside the file', MULTIPART_TYPE, `${FILE_PART_HEADER}abc`],
  ['has a malformed part header', MULTIPART_TYPE, '--b\r\n bad header\r\n\r\nabc\r\n--b--'],
  ['has no parts', MULTIPART_TYPE, '--b--'],
  ['is JSON', JSON_TYPE, '{}'],
])('rejects an upload that %s', async (_name, contentType, body) => {
  expect(await postBody(uploadPath, body, { 'Content-Type': contentType })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

test('rejects an upload with two files', async () => {
  const { status, body } = await user.api
    .post(uploadPath)
    .field('id', randomUUID())
    .attach('file', sampleJpeg, 'a.jpg')
    .attach('file', sampleJpeg, 'b.jpg');

  expect([status, body.code]).toEqual([400, 'invalid_request']);
});

test('stores nothing when the client disconnects during an upload', async () => {
  const { request, outcome } = await startPost(uploadPath, { 'Content-Type': MULTIPART_TYPE });

  request.write(FILE_PART_HEADER);
  request.write(sampleJpeg, () => request.destroy());
  await outcome;

  expect((await getInvestigation(user, draft.id)).images).toEqual([]);
});
