import { spawnApi } from './support/api-process';
import { clientFor, ok } from './support/clients';
import { eventually } from './support/eventually';
import { startReceiver } from './support/receiver';
import { createSandbox, SERVER_URL } from './support/sandbox';

(SERVER_URL ? test : test.skip)(
  'two processes start together on one database, share sessions and photos, and run each job once',
  async () => {
    const [sandbox, receiver] = await Promise.all([
      createSandbox(),
      startReceiver(),
    ]);
    const [one, two] = await Promise.all(
      [1, 2].map(() => spawnApi({ ...sandbox.env, ...receiver.env })),
    );
    try {
      const { app, photoId } = await one.race();
      const phones = [app, clientFor(two.url, app.token)];
      await ok(two.nobody.get((await ok(app.get(`/photos/${photoId}`))).url));
      for (let bib = 0; bib < 40; bib++)
        await ok(
          phones[bib % 2].put(`/photos/${photoId}/bibs`, { bibs: [bib] }),
        );
      await eventually(() => expect(new Set(receiver.tries).size).toBe(40));
      expect(await Promise.all([one.kill(), two.kill()])).toEqual([0, 0]);
      expect(receiver.tries).toHaveLength(40);
    } finally {
      receiver.stop();
      await Promise.all([one.kill('SIGKILL'), two.kill('SIGKILL')]);
      await sandbox.remove();
    }
  },
);
