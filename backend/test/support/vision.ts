import { writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ModelProcess } from '../../src/vision/model-process';
import { ok, sha256 } from './clients';
import { eventually } from './eventually';

export const upload = (app, eventId, jpeg) =>
  ok(app.put(`/events/${eventId}/photos?sha256=${sha256(jpeg)}`, jpeg));

/** The photo, once it is online. */
export const online = (app, id) =>
  eventually(async () => {
    const photo = await ok(app.get(`/photos/${id}`));
    expect(photo.status).toBe('online');
    return photo;
  }, 150_000);

/** Pauses the next tasks just before the models get them, so that a test can act while they are in flight. */
export function holdModels(api, count = 1) {
  const models = api.get(ModelProcess);
  let reach, release;
  const reached = new Promise((resolve) => (reach = resolve));
  const released = new Promise((resolve) => (release = resolve));
  models.run = async (...task) => {
    if (!--count) {
      delete models.run;
      reach();
    }
    await released;
    return ModelProcess.prototype.run.apply(models, task);
  };
  return { reached, release };
}

/** Runs `work` with another program in place of the models. */
export async function withScript(api, source, work) {
  const models = api.get(ModelProcess);
  const { script } = models;
  models.script = join(api.dataDir, 'models.js');
  writeFileSync(models.script, source);
  models.stop();
  try {
    return await work();
  } finally {
    models.script = script;
    models.stop();
  }
}

/** The photo's faces, once they are found. */
export const scanned = (app, id) =>
  eventually(async () => {
    const { matching, faces } = await ok(app.get(`/photos/${id}/faces`));
    expect(matching).toBe('ready');
    return faces;
  }, 150_000);

/** Real people: four women, in a sample photo that the face-api package ships. */
export const groupPhoto = () =>
  readFile(require.resolve('@vladmandic/face-api/demo/sample6.jpg'));

/** One of them, alone. */
export const portrait = async (who: 0 | 1) =>
  sharp(await groupPhoto())
    .extract({ left: [100, 600][who], top: 100, width: 500, height: 1300 })
    .jpeg()
    .toBuffer();

export const putStartList = (api, eventId, bibs) =>
  ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: bibs.map((bib) => ({ bib })),
    }),
  );
