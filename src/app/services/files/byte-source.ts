/** A file on a phone, as the web view can fetch it. Its server must honour both ends of a range. */
export interface UrlSource {
  readonly url: string;
  readonly size: number;
}

/** The one way in which the app reads media: a browser gives a `File`, a phone gives an address. */
export type ByteSource = Blob | UrlSource;

const rangeOf = (start: number, end: number) => `bytes=${start}-${end - 1}`;
export const unreadable = () => new DOMException('The file could not be read.', 'NotReadableError');

/** The bytes from `start` up to `end` or the end of the file. */
export async function readBytes(source: ByteSource, start: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
  const last = Math.min(end, source.size);
  if (source instanceof Blob) return new Uint8Array(await source.slice(start, last).arrayBuffer());
  if (last <= start) return new Uint8Array(); // iOS doesn't check a range, and crashes on one that runs backwards.
  const response = await fetch(source.url, { headers: { Range: rangeOf(start, last) } }).catch(() => null);
  if (!response?.ok) throw unreadable();
  return new Uint8Array(await response.arrayBuffer());
}

/** `readBytes` for an address, in a worker that can't wait. */
export function readUrlSync(source: UrlSource, start: number, end: number): Uint8Array<ArrayBuffer> {
  if (Math.min(end, source.size) <= start) return new Uint8Array();
  const request = new XMLHttpRequest();
  request.open('GET', source.url, false);
  request.responseType = 'arraybuffer';
  request.setRequestHeader('Range', rangeOf(start, Math.min(end, source.size)));
  request.send();
  if (request.status >= 300) throw unreadable();
  // Chromium keeps each answer until a collection. In a worker that never pauses, only garbage brings one about, so
  // the caller, who frees what it gets, is given a copy.
  return new Uint8Array(request.response as ArrayBuffer).slice();
}

/** A stream that nothing refers to can be collected in the middle of a read, which then never ends. */
const reading = new Set<ReadableStreamBYOBReader>();

/** As `readBytes`, into the memory of `spent` where the browser can: getting new memory costs as much as the read. */
export async function readBytesInto(
  source: ByteSource,
  start: number,
  spent: ArrayBuffer,
): Promise<Uint8Array<ArrayBuffer>> {
  const end = Math.min(start + spent.byteLength, source.size);
  if (!(source instanceof Blob) || typeof ReadableStreamBYOBReader === 'undefined')
    return readBytes(source, start, end);
  const reader = source.slice(start, end).stream().getReader({ mode: 'byob' });
  reading.add(reader);
  try {
    let buffer = spent;
    for (let filled = 0; filled < end - start;) {
      const { done, value } = await reader.read(new Uint8Array(buffer, filled));
      if (done) throw unreadable();
      buffer = value.buffer;
      filled += value.length;
    }
    await reader.cancel();
    return new Uint8Array(buffer, 0, end - start);
  } catch {
    throw unreadable();
  } finally {
    reading.delete(reader);
  }
}
