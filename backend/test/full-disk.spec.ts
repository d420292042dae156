import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { spawnApi } from './support/api-process';
import { clientFor, ok, sha256 } from './support/clients';
import { createSandbox } from './support/sandbox';

// A real small disk, which only root on Linux can mount.
const disk = mkdtempSync(join(tmpdir(), 'small-disk-'));
const mounted =
  spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=150m', 'tmpfs', disk])
    .status === 0;
let sandbox, api;

afterAll(async () => {
  await api?.kill('SIGKILL');
  await sandbox?.remove();
  if (mounted) execFileSync('umount', ['--lazy', disk]);
  rmSync(disk, { recursive: true, force: true });
});

(mounted ? test : test.skip)(
  'a full disk refuses new work, and loses nothing that was acknowledged',
  async () => {
    sandbox = await createSandbox();
    cpSync(sandbox.env.DATA_DIR, disk, { recursive: true });
    const env = { ...sandbox.env, DATA_DIR: disk, RUN_JOBS: 'false' };
    api = await spawnApi(env);
    const { app, eventId, photoId } = await api.race();
    const order = api.website.orderBody(eventId, [photoId], {
      createdAt: '2026-06-14T10:00Z',
    });
    await ok(api.website.put('/website/orders/order-0', order));
    expect(() =>
      writeFileSync(join(disk, 'filler'), Buffer.alloc(150 * 2 ** 20)),
    ).toThrow('ENOSPC');

    const jpeg = await sharp(randomBytes(270_000), {
      raw: { width: 300, height: 300, channels: 3 },
    })
      .jpeg()
      .toBuffer();
    const upload = `/events/${eventId}/photos?sha256=${sha256(jpeg)}`;
    expect(await app.put(upload, jpeg)).toMatchObject({
      status: 507,
      body: { code: 'storage_full' },
    });
    expect(readdirSync(join(disk, 'incoming'))).toEqual([]);
    const acknowledged = ['order-0'];
    for (let index = 1; index < 100; index++) {
      const { status } = await api.website.put(
        `/website/orders/order-${index}`,
        order,
      );
      expect([200, 507]).toContain(status);
      if (status === 200) acknowledged.push(`order-${index}`);
    }

    await api.kill('SIGKILL');
    rmSync(join(disk, 'filler'));
    api = await spawnApi(env);
    const phone = clientFor(api.url, app.token);
    expect(
      (await ok(phone.get('/today?timeZone=UTC&date=2026-06-14'))).salesCount,
    ).toBe(acknowledged.length);
    await ok(phone.put(upload, jpeg));
  },
);
