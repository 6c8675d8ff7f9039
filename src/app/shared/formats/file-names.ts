const MAX_NAME_BYTES = 255;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
// eslint-disable-next-line no-control-regex -- control characters are what this removes
const UNSAFE = /[\u0000-\u001f\u007f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/g;

/** A name without its extension. A dot inside a title ("Vol. 2", "talk 10.30") is not one. */
export const stemOf = (fileName: string): string => fileName.replace(/(?<=.)\.(?!\d+$)[a-z0-9]{1,5}$/i, '');

/** A name without this extension, if it has it. */
export const withoutExtension = (name: string, extension: string): string =>
  name.toLowerCase().endsWith(`.${extension}`) ? name.slice(0, -extension.length - 1) : name;

/** `stem.extension`, with a number added when that name is taken. File systems often ignore case, so this does too. */
export function freeName(stem: string, extension: string, taken: Iterable<string>): string {
  const used = new Set(Array.from(taken, (name) => name.toLowerCase()));
  for (let number = 1; ; number++) {
    const name = `${stem}${number > 1 ? ` (${number})` : ''}.${extension}`;
    if (!used.has(name.toLowerCase())) return name;
  }
}

/** The name under which a file leaves the app: one path segment that every file system takes. */
export function safeFileName(name: string): string {
  const [, stem = '', ending = ''] = /^(.*?)((?: \(\d{1,6}\))?\.[a-z0-9]{1,5})?$/is.exec(name) ?? [];
  const cleaned = stem.replace(UNSAFE, '_').replace(/^[.\s]+/, '') || 'export';
  const allowed = RESERVED_ON_WINDOWS.test(cleaned) ? `_${cleaned}` : cleaned;
  // Room is kept for the number that the destination adds when the name is taken there.
  return truncate(allowed, MAX_NAME_BYTES - ending.length - ' (9999)'.length) + ending;
}

function truncate(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}
