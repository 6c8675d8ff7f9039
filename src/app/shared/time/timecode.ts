import { toMicroseconds } from './time-range';

const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const pad = (value: number, digits: number) => String(value).padStart(digits, '0');

/** `1:05`, `1:01:05`, or with milliseconds `1:05.250`. */
export function formatTimecode(us: number, precision: 'seconds' | 'milliseconds' = 'seconds'): string {
  const ms = Math.max(0, precision === 'seconds' ? Math.round(us / 1e6) * 1000 : Math.round(us / 1000));
  const hours = Math.floor(ms / 3_600_000);
  const minutes = Math.floor(ms / 60_000) % 60;
  const clock = `${hours ? `${hours}:${pad(minutes, 2)}` : minutes}:${pad(Math.floor(ms / 1000) % 60, 2)}`;
  return precision === 'seconds' ? clock : `${clock}.${pad(ms % 1000, 3)}`;
}

/** Reads `65`, `1:05`, `1:01:05` and fractions of them, with a point or a comma. Null for anything else. */
export function parseTimecode(text: string): number | null {
  const cleaned = text
    .normalize('NFKC')
    .trim()
    .replace(/[,٫]/, '.')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) & 15));
  if (!/^(\d+:){0,2}(\d+\.?\d*|\.\d+)$/.test(cleaned)) return null;
  return toMicroseconds(cleaned.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0));
}
