import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { mediaApi } from '@rollbook/core/media/api';
import { strToU8, zipSync } from 'fflate';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  Output,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { withScratch } from '#platform/files/store';
import { useTestServer } from '#testing/harness';
import { fixture, formOf, sampleAudio, sampleImage, samplePdf, sampleVideo, upload } from '#testing/media';
import { claimMedia, releaseMedia } from './attachments';
import { loadOf } from './pixel-limits';

const MB = 2 ** 20;
const server = useTestServer();
let oaks, manager;

beforeAll(async () => {
  oaks = await server.daycare();
  manager = oaks.manager;
});

const attempt = (kind, bytes, caller = manager) => caller.attempt(mediaApi.upload, { body: formOf(kind, bytes) });
const get = (path, headers = {}) => fetch(server.url + path, { headers });
const bytesAt = async (path) => Buffer.from(await (await get(path)).arrayBuffer());
const write = (work) => server.app.database.write(oaks.institution.id, work);
const filesIn = (folder) => readdirSync(join(server.env.DATA_DIR, folder)).sort();
const filesOf = (media) => filesIn('files').filter((name) => name.includes(media.id));
const padded = (bytes, size) => Buffer.concat([bytes], size);

const stored = async () => ({
  files: filesIn('files'),
  scratch: filesIn('scratch'),
  rows: (await server.app.database.unscoped.selectFrom('media').select('id').execute()).length,
});

async function packetsOf(bytes) {
  const packets = [];
  for (const track of await new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) }).getTracks())
    for await (const { data } of new EncodedPacketSink(track).packets())
      packets.push(Buffer.from(data).toString('hex'));
  expect(packets).not.toEqual([]);
  return packets;
}

/** An upload whose body the test writes piece by piece, with no declared length. */
function streamed(kind) {
  const headers = {
    authorization: `Bearer ${manager.tokens.accessToken}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const sending = request(`${server.url}/api/media`, { method: 'POST', headers }).on('error', () => undefined);
  sending.write(`--edge\r\ncontent-disposition: form-data; name="kind"\r\n\r\n${kind}\r\n`);
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  sending.write(samplePdf());
  const answer = new Promise<any>((resolve) =>
    sending.on('response', async (response) => resolve({ status: response.statusCode, body: await json(response) })),
  );
  return { sending, answer };
}

describe('what a file really is', () => {
  const docx = Buffer.from(
    zipSync({
      '[Content_Types].xml': strToU8(
        '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>',
      ),
      'word/document.xml': strToU8('<document/>'),
    }),
  );

  it.each([
    ['image', () => sampleImage(), 'image/jpeg', 'jpg', null],
    [
      'image',
      async () =>
        sharp(await sampleImage())
          .png()
          .toBuffer(),
      'image/png',
      'png',
      null,
    ],
    [
      'image',
      async () =>
        sharp(await sampleImage())
          .gif()
          .toBuffer(),
      'image/gif',
      'gif',
      null,
    ],
    [
      'image',
      async () =>
        sharp(await sampleImage())
          .webp()
          .toBuffer(),
      'image/webp',
      'webp',
      null,
    ],
    [
      'image',
      async () =>
        sharp(await sampleImage())
          .avif()
          .toBuffer(),
      'image/jpeg',
      'jpg',
      null,
    ],
    ['video', sampleVideo, 'video/webm', 'webm', 2],
    ['video', () => fixture('located.mp4'), 'video/mp4', 'mp4', 2],
    ['audio', () => sampleAudio(300), 'audio/wav', 'wav', 300],
    ['audio', () => fixture('tone.m4a'), 'audio/mp4', 'm4a', 3],
    ['document', samplePdf, 'application/pdf', 'pdf', null],
    ['document', () => docx, expect.stringContaining('wordprocessingml'), 'docx', null],
    ['document', () => writeXlsx([['a']]).toBuffer(), expect.stringContaining('spreadsheetml'), 'xlsx', null],
  ])('decides the type and the extension (%s %#)', async (kind, make, mime, extension, durationSec) => {
    const media = await upload(manager, kind, await make(), 'Výlet 5.3.html');
    expect(media).toMatchObject({ kind, mime, durationSec, name: `Výlet 5.3.${extension}`, ownerId: manager.userId });
    expect(await bytesAt(media.url)).toHaveLength(media.sizeBytes);
  });

  it('refuses content that is not of its kind, and keeps none of it', async () => {
    const before = await stored();
    const page = Buffer.from('<!doctype html><p>Hello</p>');
    const refusals = [
      ['image', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'notAnImage'],
      ['image', (await sampleImage(900, 900)).subarray(0, 2000), 'notAnImage'],
      ['image', Buffer.alloc(0), 'notAnImage'],
      ['video', fixture('tone.m4a'), 'notAVideo'],
      ['video', fixture('located.mp4').subarray(0, 200), 'notAVideo'],
      ['video', Buffer.alloc(0), 'notAVideo'],
      ['audio', sampleVideo(), 'notAudio'],
      ['audio', page, 'notAudio'],
      ['audio', await sampleImage(), 'notAudio'],
      ['document', page, 'notADocument'],
      ['document', zipSync({ 'a.txt': page }), 'notADocument'],
      ['sculpture', samplePdf(), 'invalid'],
    ];
    for (const [kind, bytes, code] of refusals)
      expect(await attempt(kind, bytes), String(code)).toMatchObject({ status: 422, body: { code } });
    expect((await manager.attempt(mediaApi.upload, { body: {} })).status).toBe(422);
    expect(await stored()).toEqual(before);
  });

  it('takes the position out of a photo, turns it upright and makes a thumbnail', async () => {
    const taken = await sharp(await sampleImage(1600, 1200))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 4/1 32/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expect(await sharp(taken).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
    const media = await upload(manager, 'image', taken);
    const [full, small] = await Promise.all(
      [media.url, media.thumbnailUrl].map(async (path) => sharp(await bytesAt(path)).metadata()),
    );
    expect([full.width, full.height, small.width, small.height]).toEqual([1200, 1600, 540, 720]);
    expect([full.exif, full.xmp, small.exif]).toEqual([undefined, undefined, undefined]);
  });

  it('takes the position out of a video and leaves it playable', async () => {
    expect(fixture('located.mp4').includes('50.0755')).toBe(true);
    const served = await bytesAt((await upload(manager, 'video', fixture('located.mp4'))).url);
    expect(served.includes('50.0755')).toBe(false);
    expect((await upload(manager, 'video', served)).durationSec).toBe(2);
  });

  it("takes the position out of an MP4's XMP box", async () => {
    const xmp = Buffer.from('<x:xmpmeta exif:GPSLatitude="50,4.53N"/>');
    const box = Buffer.concat([Buffer.from('....uuid'), Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex'), xmp]);
    box.writeUInt32BE(box.length);
    const served = await bytesAt((await upload(manager, 'video', Buffer.concat([fixture('located.mp4'), box]))).url);
    expect(served.includes('GPSLatitude')).toBe(false);
    expect((await upload(manager, 'video', served)).durationSec).toBe(2);
  });

  it.each([false, true])("takes the position out of a WebM's tags (recorded live: %s)", async (appendOnly) => {
    const input = new Input({ formats: [WEBM], source: new BufferSource(sampleVideo()) });
    const output = new Output({ format: new WebMOutputFormat({ appendOnly }), target: new BufferTarget() });
    await (await Conversion.init({ input, output, tags: { raw: { LOCATION: '+50.0755+014.4378/' } } })).execute();
    const located = Buffer.from(output.target.buffer);
    expect(located.includes('50.0755')).toBe(true);
    const served = await bytesAt((await upload(manager, 'video', located)).url);
    expect([served.includes('50.0755'), served.length]).toEqual([false, located.length]);
    expect((await upload(manager, 'video', served)).durationSec).toBe(2);
  });

  it.each(['route.mp4', 'route-in-fragments.mp4', 'route.mkv'])(
    "takes a camera's route out of %s, and changes no byte of the picture or the sound",
    async (name) => {
      const served = await bytesAt((await upload(manager, 'video', fixture(name))).url);
      expect([fixture(name).includes('GPS(50.07'), served.includes('GPS(')]).toEqual([true, false]);
      expect(await packetsOf(served)).toEqual(await packetsOf(fixture(name)));
    },
  );

  it("takes the sensors' records off the end of an Insta360's video", async () => {
    const footer = Buffer.from('8db42d694ccc418790edff439fe026bf'.padStart(78, '\0'));
    const records = Buffer.from('GPS(50.0755,14.4378)');
    footer.writeUInt32LE(records.length + footer.length, 38);
    const taken = Buffer.concat([fixture('located.mp4'), records, footer]);
    const served = await bytesAt((await upload(manager, 'video', taken)).url);
    expect(served.includes('GPS(')).toBe(false);
    expect(await packetsOf(served)).toEqual(await packetsOf(fixture('located.mp4')));
  });

  it('keeps an AVIF transparent, with a white thumbnail', async () => {
    const clear = sharp({ create: { width: 32, height: 32, channels: 4, background: '#0000' } });
    const media = await upload(manager, 'image', await clear.avif().toBuffer());
    const firstPixel = async (path, channels) => [
      ...(
        await sharp(await bytesAt(path))
          .raw()
          .toBuffer()
      ).subarray(0, channels),
    ];
    expect([media.mime, (await firstPixel(media.url, 4))[3]]).toEqual(['image/webp', 0]);
    expect(await firstPixel(media.thumbnailUrl, 3)).toEqual([255, 255, 255]);
  });

  it.each(['\n', '\r\n\r\n', '\ufeff'])('takes a PDF that begins with %j', async (lead) => {
    const media = await upload(manager, 'document', Buffer.concat([Buffer.from(lead), samplePdf()]));
    expect(media.mime).toBe('application/pdf');
  });

  it('names HEIC when it refuses one', async () => {
    const heic = padded(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 4096);
    expect(await attempt('image', heic)).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('HEIC'), code: 'heicImage' },
    });
  });

  it.each([
    [encodeURIComponent('Jídelníček leden.pdf'), 'Jídelníček leden.pdf'],
    ['100% bavlna.pdf', '100% bavlna.pdf'],
    ['sleva%50.pdf', 'sleva%50.pdf'],
    ['a%C3.pdf', 'a%C3.pdf'],
  ])('stores the name %s as %s', async (sent, name) => {
    expect((await upload(manager, 'document', samplePdf(), sent)).name).toBe(name);
  });
});

describe('limits', () => {
  it('takes a file at its limit and refuses one past it with the limit in the message', async () => {
    expect((await upload(manager, 'document', padded(samplePdf(), 25 * MB))).sizeBytes).toBe(25 * MB);
    const before = await stored();
    for (const [kind, bytes, limit] of [
      ['document', padded(samplePdf(), 25 * MB + 1), '25 MB'],
      ['image', padded(await sampleImage(), 21 * MB), '20 MB'],
      ['audio', sampleAudio(301), '5 minutes'],
      ['video', fixture('long.webm'), '10 minutes'],
    ]) {
      expect(await attempt(kind, bytes)).toMatchObject({
        status: 413,
        body: { message: expect.stringContaining(limit as string) },
      });
    }
    expect(await stored()).toEqual(before);
  });

  it('answers 413 to a client that is still sending, and lets it finish', async () => {
    const { sending, answer } = streamed('document');
    sending.write(Buffer.alloc(26 * MB));
    expect(await answer).toMatchObject({ status: 413, body: { code: 'fileTooLarge' } });
    await once(sending.end(Buffer.alloc(20 * MB)), 'finish');
  });

  it('shrinks a large photo, and refuses one past the pixel limit of its format', async () => {
    const media = await upload(manager, 'image', await sampleImage(4000, 3000));
    expect(await sharp(await bytesAt(media.url)).metadata()).toMatchObject({ width: 3200, height: 2400 });
    const strip = sharp({ create: { width: 15_000, height: 8, channels: 3, background: 'red' } });
    expect(await attempt('image', await strip.png().toBuffer())).toMatchObject({
      status: 413,
      body: { code: 'tooManyPixels', values: { megapixels: 50 } },
    });
  });

  it.each([
    [{ format: 'jpeg', width: 12_000, height: 9000 }, true],
    [{ format: 'jpeg', width: 8000, height: 6000, isProgressive: true }, false],
    [{ format: 'png', width: 12_000, height: 9000 }, false],
    [{ format: 'png', width: 1200, height: 20_000 }, true],
    [{ format: 'jpeg', width: 6000, height: 4000, isProgressive: true, chromaSubsampling: '4:2:0' }, true],
    [{ format: 'jpeg', width: 6000, height: 4000, isProgressive: true, chromaSubsampling: '4:4:4' }, false],
    [{ format: 'jpeg', width: 4032, height: 3024, isProgressive: true, chromaSubsampling: '4:4:4' }, true],
    [{ format: 'png', width: 4032, height: 3024, isProgressive: true, depth: 'ushort' }, false],
    [{ format: 'heif', width: 2880, height: 1920 }, true],
    [{ format: 'heif', width: 4032, height: 3024 }, false],
    [{ format: 'gif', width: 480, height: 270 * 300, pageHeight: 270 }, true],
    [{ format: 'gif', width: 480, height: 270 * 900, pageHeight: 270 }, false],
  ])('judges the pixels of %o', (picture, fits) => {
    expect(loadOf(picture as never).share <= 1).toBe(fits);
  });

  it('keeps an animation moving, and finishes a crowd of photos', async () => {
    const frames = await Promise.all(['red', 'blue'].map((colour) => sampleImage(40, 30, colour)));
    const gif = await sharp(frames, { join: { animated: true } })
      .gif()
      .toBuffer();
    const photos = await Promise.all([gif, ...Array(8).fill(frames[0])].map((each) => upload(manager, 'image', each)));
    expect((await sharp(await bytesAt(photos[0].url)).metadata()).pages).toBe(2);
  });

  it('takes 200 MB a day from a parent', async () => {
    const parent = await oaks.parentOf(oaks.children[1]);
    const send = (bytes) => parent.attempt(mediaApi.parentUpload, { body: formOf('document', bytes) });
    for (let sent = 0; sent < 200; sent += 25) expect((await send(padded(samplePdf(), 25 * MB))).status).toBe(200);
    expect(await send(samplePdf())).toMatchObject({ status: 429, body: { code: 'dailyUploadsUsed' } });
    server.setNow('2027-03-02T08:00:01Z');
    expect((await send(samplePdf())).status).toBe(200);
  });

  it('takes only photos and documents from a parent', async () => {
    const parent = await oaks.parentOf(oaks.children[0]);
    expect((await upload(parent, 'image')).ownerId).toBe(parent.parentId);
    expect((await parent.attempt(mediaApi.parentUpload, { body: formOf('video', sampleVideo()) })).status).toBe(422);
  });
});

describe('an upload that goes wrong', () => {
  it('leaves nothing when the connection drops', async () => {
    const before = await stored();
    const { sending } = streamed('document');
    await expect.poll(() => filesIn('scratch')).toHaveLength(1);
    sending.destroy();
    await expect.poll(stored).toEqual(before);
  });

  it('refuses a body that ends in the middle of the file', async () => {
    const before = await stored();
    const { sending, answer } = streamed('document');
    await expect.poll(() => filesIn('scratch')).toHaveLength(1);
    sending.end();
    expect(await answer).toMatchObject({ status: 422, body: { code: 'uploadCutOff' } });
    expect(await stored()).toEqual(before);
  });

  it('takes a stored photo back when the disk has no room for its thumbnail', async () => {
    const before = await stored();
    const { put } = server.app.files;
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    const spy = vi.spyOn(server.app.files, 'put').mockImplementationOnce(put).mockRejectedValueOnce(full);
    onTestFinished(() => spy.mockRestore());
    expect(await attempt('image', await sampleImage())).toMatchObject({ status: 507, body: { code: 'diskFull' } });
    expect(await stored()).toEqual(before);
  });
});

describe('the life of a file', () => {
  it('is attached once, by its uploader, and its bytes go when it is released', async () => {
    const teacher = await oaks.addTeacher();
    const media = await upload(teacher);
    const claim = (who, kinds?) => write((db) => claimMedia(db, who, [media.id], kinds));
    await expect(claim(manager)).rejects.toMatchObject({ code: 'fileGone' });
    await expect(claim(teacher, ['video'])).rejects.toMatchObject({ code: 'wrongKindOfFile' });
    await claim(teacher);
    await expect(claim(teacher)).rejects.toMatchObject({ code: 'fileGone' });
    expect(filesOf(media)).toHaveLength(2);

    await write((db) => releaseMedia(db, [media.id]));
    expect((await get(media.url)).status).toBe(404);
    await expect.poll(() => filesOf(media)).toEqual([]);
  });

  it('is swept after a week if it was never attached', async () => {
    const [kept, forgotten] = [await upload(manager), await upload(manager)];
    await write((db) => claimMedia(db, manager, [kept.id]));
    server.setNow('2027-03-07T08:00:00Z');
    await server.runJob('media');
    expect(filesOf(forgotten)).toHaveLength(2);
    server.setNow('2027-03-09T08:00:00Z');
    await server.runJob('media');
    expect([filesOf(kept).length, filesOf(forgotten).length]).toEqual([2, 0]);
  });

  it("goes with its uploader, while another database's files are left alone", async () => {
    const parent = await oaks.parentOf(oaks.children[1]);
    const [hers, kept] = [await upload(parent), await upload(manager)];
    const foreign = `00000000_${crypto.randomUUID()}`;
    await withScratch(server.app.config, (path) =>
      writeFile(path, 'x').then(() => server.app.files.put(foreign, path)),
    );
    await write((db) => db.delete('parents').where('id', '=', parent.parentId).execute());
    await server.runJob('mediaOrphans');
    expect([filesOf(hers).length, filesOf(kept).length]).toEqual([0, 2]);
    expect(filesIn('files')).toContain(foreign);
  });
});
