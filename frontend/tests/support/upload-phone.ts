// A phone's state, which the native-*.ts files act on. Pixels and HTTP are real.
import { randomUUID } from 'node:crypto';

export const phone = {
  disk: new Map<string, Buffer>(),
  /** What the picker gives next: contents by name. */
  library: {} as Record<string, Buffer>,
  /** Names in the library that iOS cannot download. */
  onlyInCloud: [] as string[],
  /** As in a build of our own, and not in Expo Go. */
  pickerIsPatched: true,
  /** Awaited while the picker is open. */
  whilePicking: (): unknown => undefined,
  /** What Android chose while the app's screen was destroyed. */
  pendingPick: undefined as Record<string, Buffer> | undefined,
  /** The pixels of each image that was rotated. */
  rotated: [] as number[],
  /** Every photo's transfer, failed ones included. */
  transfers: [] as { sha256: string; body: Buffer }[],
  /** Stands between the phone and the API. `deliver` makes the real call. */
  network: (deliver, _call) => deliver(),
  /** Awaited before a picked or rendered file moves to that address. */
  beforeMove: (_uri): unknown => undefined,
  /** Called after each change to the disk. */
  onWrite: () => {},
  openImages: { now: 0, most: 0 },
};
const pristine = { ...phone };

export const resetPhone = () =>
  Object.assign(phone, pristine, {
    disk: new Map(),
    transfers: [],
    rotated: [],
    openImages: { now: 0, most: 0 },
  });

export const hang = () => new Promise(() => {});

export const refusal = (status, code?) => ({
  status,
  headers: {},
  body: code ? JSON.stringify({ code, message: code }) : '<h1>Proxy</h1>',
});

export function read(uri) {
  if (!phone.disk.has(uri)) throw new Error(`No file ${uri}`);
  return phone.disk.get(uri)!;
}

export function toCache(folder, bytes) {
  const uri = `file:///cache/${folder}/${randomUUID()}.jpg`;
  phone.disk.set(uri, bytes);
  return uri;
}
