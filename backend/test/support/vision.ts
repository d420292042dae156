import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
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

/** Pauses the next task just before the real models get it, so that a test can act while it is in flight. */
export function holdModels(api) {
  const models = api.get(ModelProcess);
  let reach, release;
  const reached = new Promise((resolve) => (reach = resolve));
  const released = new Promise((resolve) => (release = resolve));
  models.run = async (...task) => {
    delete models.run;
    reach();
    await released;
    return models.run(...task);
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
