import { planEdit } from '@event-photo-sales/contract';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { bibPhoto } from './support/bib-photo';
import { ok, plainJpeg } from './support/clients';
import { useApi } from './support/test-api';
import { groupPhoto, holdModels, upload, withScript } from './support/vision';

jest.setTimeout(180_000);
const api = useApi();
let race;
beforeAll(async () => void (race = await api.race()));

const send = (body) =>
  race.app.post(`/events/${race.eventId}/photos/analysis`, body);
const analyse = (jpeg) => ok(send(jpeg));

const landscape = (shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="680"><rect width="1024" height="680" fill="#bfe0f5"/>${shapes}</svg>`,
    ),
  );
const SLOPE = '<path d="M0 300L1024 390V680H0Z" fill="#2b5d8a"/>';

/** Real people, small and off centre, on a backdrop. */
async function peopleOn(backdrop, blur?) {
  const people = sharp(await groupPhoto()).resize(520, 340);
  const input = await (blur ? people.blur(blur) : people).toBuffer();
  return landscape(backdrop)
    .composite([{ input, left: 440, top: 280 }])
    .jpeg()
    .toBuffer();
}

describe('tilt', () => {
  it.each([5, -8])('undoes a lean of %d degrees', async (tilt) => {
    const analysis = await analyse(await bibPhoto([], { tilt }));
    expect(analysis.tilt).toBeCloseTo(-tilt, 0);
  });

  it('levels a bare horizon', async () => {
    const { tilt } = await analyse(await landscape(SLOPE).jpeg().toBuffer());
    expect(tilt).toBeCloseTo(-5, 0);
  });

  /** Posts on both sides that fan out by that many degrees across the photo, and a kerb that recedes. */
  const street = (tilt, splay) => {
    const posts = [120, 230, 330, 720, 900].map((x) => {
      const lean = ((x - 512) / 1024) * splay;
      return `<rect x="${x}" y="120" width="12" height="300" fill="#555" transform="rotate(${lean} ${x} 340)"/>`;
    });
    const kerb = '<path d="M-200 640L1224 440V900H-200Z" fill="#444"/>';
    return landscape(
      `<g transform="rotate(${tilt} 512 340)">${posts.join('')}${kerb}</g>`,
    )
      .jpeg()
      .toBuffer();
  };

  it.each([
    [4, 0],
    [4, 12],
    [-7, -12],
  ])(
    'trusts posts over a kerb, at a lean of %d and a splay of %d',
    async (tilt, splay) => {
      const analysis = await analyse(await street(tilt, splay));
      expect(Math.abs(analysis.tilt + tilt)).toBeLessThanOrEqual(0.75);
    },
  );

  it('takes neither a kerb nor converging posts for a tilt', async () => {
    expect((await analyse(await street(0, 12))).tilt).toBeNull();
  });

  it('leaves alone a level photo, and a hillside with upright posts', async () => {
    const post = '<rect x="200" y="40" width="20" height="500" fill="#000"/>';
    const hillside = await landscape(SLOPE + post)
      .jpeg()
      .toBuffer();
    expect((await analyse(await bibPhoto([]))).tilt).toBeNull();
    expect((await analyse(hillside)).tilt).toBeNull();
  });
});

describe('sharpness', () => {
  it('is judged on the people, whatever the background', async () => {
    const sharpFence =
      '<path d="M0 100H1024" stroke="#000" stroke-width="150" stroke-dasharray="12"/>';
    expect((await analyse(await peopleOn(''))).blurry).toBe(false);
    const missed = await analyse(await peopleOn(sharpFence, 3));
    expect(missed).toMatchObject({ blurry: true, runners: expect.any(Object) });
  });

  it('is judged on the whole photo when nobody is in it', async () => {
    expect((await analyse(await bibPhoto([]))).blurry).toBe(false);
    expect((await analyse(await bibPhoto([], { blur: 6 }))).blurry).toBe(true);
  });
});

describe('the crop', () => {
  it('closes in on the people, and holds them whole', async () => {
    const analysis = await analyse(await peopleOn(''));
    // One of the four stands half behind another.
    expect(analysis.keep.length).toBeGreaterThanOrEqual(3);
    const { crop } = planEdit({ width: 1024, height: 680 }, analysis, {
      crop: true,
      straighten: false,
    });
    expect(crop.width).toBeLessThan(700);
    expect(crop.originX).toBeLessThan(480);
    expect(crop.originY).toBeLessThan(300);
    expect(crop.originX + crop.width).toBeGreaterThan(930);
  });

  it('keeps a bib, and finds nothing to do on an empty photo', async () => {
    const { keep } = await analyse(await bibPhoto([412]));
    const holdsBib = ({ x, y, width, height }) =>
      x < 0.46 && x + width > 0.54 && y < 0.44 && y + height > 0.51;
    expect(keep.some(holdsBib)).toBe(true);
    expect(await analyse(await plainJpeg(1, 1))).toEqual({
      tilt: null,
      blurry: false,
      runners: null,
      keep: [],
    });
  });
});

describe('the route', () => {
  it('names what is wrong with a body, and keeps nothing', async () => {
    const jpeg = await bibPhoto([412]);
    const png = await send(await sharp(jpeg).png().toBuffer());
    expect([png.status, png.body.message]).toEqual([
      415,
      'The body is PNG, not JPEG',
    ]);
    const cut = await send(jpeg.subarray(0, jpeg.length / 2));
    expect([cut.status, cut.body.code]).toEqual([422, 'unreadable_image']);
    expect(readdirSync(join(api.dataDir, 'incoming'))).toEqual([]);
  });

  it('refuses the seventeenth photo that waits', async () => {
    const jpeg = await plainJpeg();
    await withScript(
      api,
      `process.on('message', () => process.send({ result: {} }))`,
      async () => {
        const held = holdModels(api, 16);
        const waiting = Array.from({ length: 16 }, () => analyse(jpeg));
        await held.reached;
        expect((await send(jpeg)).status).toBe(429);
        held.release();
        await Promise.all(waiting);
        await analyse(jpeg);
      },
    );
  });

  it('does not wait for the photos that are queued for reading', async () => {
    const held = holdModels(api);
    for (let index = 0; index < 12; index++)
      await upload(race.app, race.eventId, await plainJpeg(64, 40 + index));
    await held.reached;
    await analyse(await plainJpeg());
    const { count } = await api.db.row(
      sql`select count(*) from photos where status = 'processing'`,
    );
    expect(count).toBe(12);
    held.release();
  });
});
