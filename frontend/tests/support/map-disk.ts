// The part of expo-file-system that saved maps use, in memory.
export const disk = { files: new Map<string, Buffer>(), full: false };

export const Paths = { document: { uri: 'file:///documents' } };

class Entry {
  uri: string;
  constructor(parent, ...names) {
    this.uri = [parent.uri, ...names].join('/');
  }
}

export class Directory extends Entry {
  private get paths() {
    return [...disk.files.keys()].filter((path) =>
      path.startsWith(`${this.uri}/`),
    );
  }
  get exists() {
    return this.paths.length > 0;
  }
  info = () => ({
    files: this.paths.map((path) => path.split('/').pop()),
    size: this.paths.reduce(
      (sum, path) => sum + disk.files.get(path).length,
      0,
    ),
  });
  delete = () => this.paths.forEach((path) => disk.files.delete(path));
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }
  create = () => this.write([]);
  base64 = async () => disk.files.get(this.uri).toString('base64');
  write(data) {
    if (disk.full) throw new Error('No space left on device');
    disk.files.set(this.uri, Buffer.from(data));
  }
  moveSync({ uri }) {
    disk.files.set(uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
  }
}
