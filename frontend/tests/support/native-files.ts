// The native half of expo-file-system, after its Swift.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { phone, read } from './upload-phone';

class Entry {
  uri: string;
  constructor(uri) {
    this.uri = uri.replace(/\/$/, '');
  }
  validatePath() {}
  inside() {
    return [...phone.disk.keys()].filter((uri) =>
      `${uri}/`.startsWith(`${this.uri}/`),
    );
  }
  get exists() {
    return this.inside().length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('path does not exist');
    this.inside().forEach((uri) => phone.disk.delete(uri));
    phone.onWrite();
  }
}

class FileSystemDirectory extends Entry {
  create() {}
  /** In no useful order, as on a phone. */
  listAsRecords() {
    return this.inside()
      .sort()
      .map((uri) => ({ uri, isDirectory: false }));
  }
}

class FileSystemFile extends Entry {
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('file already exists');
    this.write('');
  }
  get size() {
    return read(this.uri).length;
  }
  get creationTime() {
    return [...phone.disk.keys()].indexOf(this.uri);
  }
  async bytes() {
    return new Uint8Array(read(this.uri));
  }
  async text() {
    return String(read(this.uri));
  }
  write(content) {
    phone.disk.set(this.uri, Buffer.from(content));
  }
  async move(target, options) {
    await phone.beforeMove(target.uri);
    this.moveSync(target, options);
  }
  /** In two steps when it overwrites. */
  moveSync(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('file already exists');
    if (target.exists) target.delete();
    target.write(read(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

class FileSystemUploadTask extends globalThis.expo.SharedObject {
  start(url, file, { httpMethod: method, headers }) {
    const body = read(file.uri);
    const sha256 = new URL(url).searchParams.get('sha256');
    if (sha256) phone.transfers.push({ sha256, body });
    this.emit('progress', { bytesSent: 1, totalBytes: 4 });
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
      this.cancel = () => reject(new Error('Upload was cancelled'));
      (async () => phone.network(deliver, { sha256 }))().then(resolve, reject);
    });
  }
}

export default {
  FileSystemDirectory,
  FileSystemFile,
  FileSystemUploadTask,
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
};
