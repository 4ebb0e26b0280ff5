import {PHOTO_MAX_BYTES} from '@okolica/core/reports/reportInput';
import {sql} from 'kysely';
import {once} from 'node:events';
import http from 'node:http';
import sharp from 'sharp';

import {
  buildReportForm,
  createImage,
  injectReport,
} from '@test/server/reportRequests';
import {setUpTestServer} from '@test/server/setUpTestServer';

import {findPhoto, findReports} from './reportRepository';

const server = setUpTestServer();

beforeEach(() =>
  sql`truncate reports restart identity`.execute(server.database),
);

async function uploadImage(image) {
  await injectReport(server.app, {photo: await image.toBuffer()});
  return sharp(await findPhoto(server.database, 1)).metadata();
}

async function createPaddedJpeg(sizeBytes) {
  return Buffer.concat(
    [await createImage(40, 30).jpeg().toBuffer()],
    sizeBytes,
  );
}

it.each(['jpeg', 'png', 'webp'])(
  'stores a %s photo as a JPEG',
  async format => {
    const stored = await uploadImage(createImage(40, 30).toFormat(format));

    expect(stored).toMatchObject({format: 'jpeg', width: 40, height: 30});
  },
);

it('removes the EXIF data', async () => {
  const exif = {IFD0: {Artist: 'Jan'}, IFD3: {GPSLatitude: '52/1 6/1 0/1'}};

  const stored = await uploadImage(createImage(40, 30).withExif(exif).jpeg());

  expect(stored.exif).toBeUndefined();
});

it('applies the EXIF orientation', async () => {
  const stored = await uploadImage(
    createImage(40, 30).withMetadata({orientation: 6}).jpeg(),
  );

  expect(stored).toMatchObject({width: 30, height: 40});
});

it('scales a large photo down to 1600 px', async () => {
  const stored = await uploadImage(createImage(4000, 3000).jpeg());

  expect(stored).toMatchObject({width: 1600, height: 1200});
});

it('reads an empty file part as no photo', async () => {
  await injectReport(server.app, {photo: Buffer.alloc(0)});

  expect(await findReports(server.database)).toMatchObject([
    {has_photo: false},
  ]);
});

it('accepts a file of exactly 2 MB', async () => {
  const photo = await createPaddedJpeg(PHOTO_MAX_BYTES);

  const response = await injectReport(server.app, {photo});

  expect(response.statusCode).toBe(200);
});

it.each([
  ['a PDF', 415, /JPEG/, async () => Buffer.from('%PDF-1.7')],
  ['a text field', 415, /JPEG/, async () => 'file:///photo.jpg'],
  [
    'an SVG',
    415,
    /JPEG/,
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a truncated JPEG',
    415,
    /undamaged/,
    async () =>
      (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
  ],
  [
    'a file above 2 MB',
    413,
    /2 MB/,
    () => createPaddedJpeg(PHOTO_MAX_BYTES + 1),
  ],
  [
    'a small file of 20 megapixels',
    413,
    /16 megapixels/,
    () => createImage(5000, 4000).jpeg().toBuffer(),
  ],
])(
  'refuses %s as the photo with %i',
  async (_name, expectedStatus, expectedMessage, createPhoto) => {
    const response = await injectReport(server.app, {
      photo: await createPhoto(),
    });

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().message).toMatch(expectedMessage);
    expect(await findReports(server.database)).toEqual([]);
  },
);

describe('a 30 MB upload over a socket', () => {
  let serverUrl;
  let request;
  let body;

  beforeAll(async () => {
    serverUrl = await server.app.listen({host: '127.0.0.1', port: 0});
  });
  beforeEach(async () => {
    const encodedForm = new Response(
      buildReportForm({photo: Buffer.alloc(30e6)}),
    );
    const headers = Object.fromEntries(encodedForm.headers);
    body = Buffer.from(await encodedForm.arrayBuffer());
    request = http.request(`${serverUrl}/reports`, {method: 'POST', headers});
  });
  afterEach(() => request.destroy());

  it('is refused before it ends', async () => {
    request.write(body.subarray(0, 3e6));

    const [response] = await once(request, 'response');

    expect(response.statusCode).toBe(413);
  });

  it('can be sent to its end, for a client that reads the refusal only then', async () => {
    request.end(body);

    const [[response]] = await Promise.all([
      once(request, 'response'),
      once(request, 'finish'),
    ]);

    expect(response.statusCode).toBe(413);
  });
});
