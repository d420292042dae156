// A phone's disk, library, image codec and uploader. Pixels and HTTP are real.
import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';

export const phone = {
  disk: new Map<string, Buffer>(),
  /** What the picker gives next: contents by name. */
  library: {} as Record<string, Buffer>,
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
    openImages: { now: 0, most: 0 },
  });

export const hang = () => new Promise(() => {});

export const refusal = (status, code?) => ({
  status,
  headers: {},
  body: code ? JSON.stringify({ code, message: code }) : '<h1>Proxy</h1>',
});

function read(uri) {
  if (!phone.disk.has(uri)) throw new Error(`No file ${uri}`);
  return phone.disk.get(uri)!;
}

function toCache(bytes) {
  const uri = `file:///cache/${randomUUID()}`;
  phone.disk.set(uri, bytes);
  return uri;
}

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  private inside = () =>
    [...phone.disk.keys()].filter((uri) =>
      `${uri}/`.startsWith(`${this.uri}/`),
    );
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return this.inside().length > 0;
  }
  create() {}
  list = () => this.inside().map((uri) => new Entry(uri));
  bytes = async () => read(this.uri);
  text = async () => String(read(this.uri));
  write = (content) => phone.disk.set(this.uri, Buffer.from(content));
  async move(target) {
    await phone.beforeMove(target.uri);
    this.moveSync(target);
  }
  moveSync(target) {
    phone.disk.set(target.uri, read(this.uri));
    this.delete();
  }
  delete() {
    this.inside().forEach((uri) => phone.disk.delete(uri));
    phone.onWrite();
  }
  async upload(url, { httpMethod: method, headers, signal, onProgress }) {
    const body = read(this.uri);
    const sha256 = new URL(url).searchParams.get('sha256');
    if (sha256) phone.transfers.push({ sha256, body });
    onProgress({ bytesSent: 1, totalBytes: 4 });
    const deliver = () =>
      new Promise((resolve, reject) =>
        request(url, { method, headers, agent: false }, async (reply) =>
          resolve({
            status: reply.statusCode,
            headers: reply.headers,
            body: await text(reply),
          }),
        )
          .on('error', reject)
          .end(body),
      );
    return new Promise((resolve, reject) => {
      const abort = () => reject(new Error('Aborted'));
      if (signal.aborted) return abort();
      signal.addEventListener('abort', abort);
      (async () => phone.network(deliver, { sha256 }))().then(resolve, reject);
    });
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm, bytes) =>
    createHash(algorithm).update(bytes).digest(),
  getRandomValues: randomFillSync,
};

export const picker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchImageLibraryAsync: async ({
    quality,
    preferredAssetRepresentationMode,
  }) => ({
    assets: Object.entries(phone.library).map(([fileName, bytes]) => ({
      fileName,
      // The real one gives the original's bytes on these terms only.
      uri: toCache(
        quality === 1 && preferredAssetRepresentationMode === 'current'
          ? bytes
          : Buffer.concat([bytes, Buffer.from(randomUUID())]),
      ),
    })),
  }),
};

const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });
const fromPixels = ({ data, info }) => sharp(data, { raw: info });

function manipulate(source) {
  let work = Promise.resolve().then(
    () => source.pixels ?? toPixels(sharp(read(source)).autoOrient()),
  );
  const then = (step) =>
    void (work = work.then((pixels) => toPixels(step(fromPixels(pixels)))));
  return {
    rotate: (degrees) => then((image) => image.rotate(degrees)),
    crop: ({ originX: left, originY: top, width, height }) =>
      then((image) => image.extract({ left, top, width, height })),
    resize: (size) => then((image) => image.resize({ ...size, fit: 'fill' })),
    release() {},
    async renderAsync() {
      const pixels = await work;
      const open = phone.openImages;
      open.most = Math.max(open.most, ++open.now);
      return {
        ...pixels.info,
        pixels,
        release: () => open.now--,
        saveAsync: async ({ format, compress }) => ({
          uri: toCache(
            await fromPixels(pixels)
              .toFormat(format, { quality: 100 * compress })
              .toBuffer(),
          ),
        }),
      };
    },
  };
}

export const manipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
