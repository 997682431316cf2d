// An in-memory expo-file-system that rejects what the native classes reject.
export const bytesByUri = new Map();
export const directoryUris = new Set();
export const modifiedMsByUri = new Map();
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export function resetFileSystem() {
  [bytesByUri, directoryUris, modifiedMsByUri].forEach((collection) => collection.clear());
  directoryUris.add(Paths.document.uri).add(Paths.cache.uri);
}

function getParentUri(uri) {
  return uri.replace(/[^/]+\/?$/, '');
}

class Entry {
  get name() {
    return decodeURIComponent(this.uri.match(/([^/]+)\/?$/)[1]);
  }

  delete() {
    if (!bytesByUri.delete(this.uri) && !directoryUris.delete(this.uri)) {
      throw new Error(`The entry does not exist: uri=${this.uri}`);
    }
  }
}

export class File extends Entry {
  constructor(uri) {
    super();
    this.uri = uri;
    this.exists = bytesByUri.has(uri);
    this.size = bytesByUri.get(uri)?.length ?? 0;
    this.lastModified = modifiedMsByUri.get(uri) ?? null;
  }

  create() {
    if (this.exists || !directoryUris.has(getParentUri(this.uri))) {
      throw new Error(`Cannot create the file: uri=${this.uri}`);
    }
    bytesByUri.set(this.uri, []);
  }

  open() {
    const content = bytesByUri.get(this.uri);
    return {
      offset: 0,
      size: content.length,
      readBytesSync(length) {
        return Uint8Array.from(content.slice(this.offset, this.offset + length));
      },
      async readBytes(length) {
        return this.readBytesSync(length);
      },
      writeBytes: async (bytes) => content.push(...bytes),
      writeBytesSync: (bytes) => content.push(...bytes),
      close: () => {},
    };
  }

  async bytes() {
    return Uint8Array.from(bytesByUri.get(this.uri));
  }

  async copy(destination) {
    if (destination.uri.startsWith('content:')) {
      throw new Error(`Cannot copy to a document that does not exist: uri=${destination.uri}`);
    }
    destination.create();
    bytesByUri.set(destination.uri, [...bytesByUri.get(this.uri)]);
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }
}

export class Directory extends Entry {
  constructor(base, name) {
    super();
    this.uri = name ? `${base.uri}${name}/` : base;
    this.exists = directoryUris.has(this.uri);
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) {
      throw new Error(`The directory exists: uri=${this.uri}`);
    }
    directoryUris.add(this.uri);
  }

  createDirectory(name) {
    const directory = new Directory(this, name);
    directory.create({});
    return directory;
  }

  createFile(name) {
    const file = new File(this.uri + name);
    file.create();
    return file;
  }

  async move(destination) {
    destination.create({});
    this.delete();
  }

  info() {
    return { files: this.list().map((entry) => entry.name) };
  }

  list() {
    return [...directoryUris, ...bytesByUri.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => (uri.endsWith('/') ? new Directory(uri) : new File(uri)));
  }
}

export const Paths = {
  document: new Directory('file:///documents/'),
  cache: new Directory('file:///cache/'),
};
