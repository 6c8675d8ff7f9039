import { constants, existsSync, mkdirSync, promises as fs, readdirSync, statSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const refusal = (message, code) => Object.assign(new Error(message), { code });
const fileError = (number, message) => refusal(message, `OS-PLUG-FILE-${String(number).padStart(4, '0')}`);
const LARGEST_MESSAGE = 26e6;

/** A phone's disk in a real folder, and the Filesystem plugin over it. */
export class Storage {
  /** Android's content URIs, and the files behind them. */
  content = new Map();
  /** Files in Android's shared storage that the app didn't make, and so can neither see nor replace. */
  foreign = new Set();
  /** The files that Android's media scanner was told of. */
  scanned = [];
  container = 'app-1';

  constructor(platform, root) {
    Object.assign(this, { platform, root });
    for (const name of ['CACHE', 'LIBRARY_NO_CLOUD']) mkdirSync(this.folder(name), { recursive: true });
  }

  folder(directory) {
    const own = {
      android: { LIBRARY_NO_CLOUD: 'files', CACHE: 'cache', EXTERNAL_STORAGE: '../shared' },
      ios: { LIBRARY_NO_CLOUD: 'Library/NoCloud', CACHE: 'Library/Caches', TEMPORARY: 'tmp', DOCUMENTS: 'Documents' },
    }[this.platform][directory];
    return join(this.root, this.container, own);
  }

  filesIn(folder) {
    if (!existsSync(folder)) return [];
    const entries = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    return entries.map((entry) => relative(folder, join(entry.parentPath, entry.name))).sort();
  }

  resolve({ path, directory }) {
    if (directory) return join(this.folder(directory), path);
    return path.startsWith('content://') ? this.content.get(path) : fileURLToPath(path);
  }

  existing(place) {
    const path = this.resolve(place);
    if (existsSync(path) && !this.foreign.has(path)) return path;
    throw fileError(8, `File at '${place.path}' does not exist.`);
  }

  writable(place, recursive) {
    const path = this.resolve(place);
    if (this.foreign.has(path)) throw fileError(13, `${path}: open failed: EACCES (Permission denied)`);
    if (recursive) mkdirSync(dirname(path), { recursive: true });
    if (!existsSync(dirname(path))) throw fileError(11, 'Missing parent directory');
    return path;
  }

  describe(path) {
    const stats = statSync(path);
    const type = stats.isDirectory() ? 'directory' : 'file';
    return { name: basename(path), type, size: stats.size, uri: pathToFileURL(path).href };
  }

  async write(method, { data, encoding, recursive, ...place }) {
    if (data.length > LARGEST_MESSAGE) throw new Error('The app ran out of memory on one message.');
    const path = this.writable(place, recursive);
    await fs[method](path, Buffer.from(data, encoding ?? 'base64'));
    if (place.directory === 'EXTERNAL_STORAGE') this.scanned.push(path);
  }

  /** Both systems replace what is at the destination. */
  ends({ from, directory, to, toDirectory = directory }) {
    return [this.existing({ path: from, directory }), this.writable({ path: to, directory: toDirectory })];
  }

  plugin = {
    stat: (place) => this.describe(this.existing(place)),
    readdir: (place) => {
      const paths = readdirSync(this.existing(place)).map((name) => join(this.resolve(place), name));
      return { files: paths.filter((path) => !this.foreign.has(path)).map((path) => this.describe(path)) };
    },
    mkdir: ({ recursive, ...place }) => {
      if (existsSync(this.resolve(place))) throw fileError(10, 'Directory already exists, cannot be overwritten.');
      mkdirSync(this.resolve(place), { recursive });
    },
    rmdir: ({ recursive, ...place }) => fs.rm(this.existing(place), { recursive }),
    deleteFile: (place) => fs.unlink(this.existing(place)),
    readFile: async ({ encoding, ...place }) => ({
      data: await fs.readFile(this.existing(place), encoding ?? 'base64'),
    }),
    writeFile: (options) => this.write('writeFile', options),
    appendFile: (options) => this.write('appendFile', options),
    rename: (options) => fs.rename(...this.ends(options)),
    copy: async (options) => {
      const [from, to] = this.ends(options);
      await fs.copyFile(from, to, constants.COPYFILE_FICLONE);
      return { uri: pathToFileURL(to).href };
    },
  };
}
