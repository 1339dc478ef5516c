// As much of expo-file-system as the app uses, in memory.
import axios from 'axios';

export const disk = new Map<string, Uint8Array>();

type Part = string | { uri: string };
const join = (parts: Part[]) => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

export class File {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  static async downloadFileAsync(url: string, target: File | Directory) {
    const file = target instanceof File ? target : new File(target, 'download');
    file.write(new Uint8Array((await axios.get(url, { responseType: 'arraybuffer' })).data));
    return file;
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists() {
    return disk.has(this.uri);
  }

  create() {
    this.write('');
  }

  write(content: string | Uint8Array) {
    disk.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    const bytes = disk.get(this.uri);
    if (!bytes) throw new Error(`No file at ${this.uri}`);
    return bytes;
  }

  async copy(target: File) {
    target.write(await this.bytes());
  }

  async move(target: File) {
    await this.copy(target);
    this.delete();
  }

  delete() {
    disk.delete(this.uri);
  }
}

export class Directory {
  uri: string;
  exists = true;
  create = jest.fn();

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };

/** Like React Native's, it takes a part that names a file on the disk. */
export class PhoneFormData extends FormData {
  override append(field: string, part: unknown) {
    const { uri, name, type } = part as Record<string, string>;
    if (uri) super.append(field, new Blob([disk.get(uri) as BlobPart], { type }), name);
    else super.append(field, String(part));
  }
}
