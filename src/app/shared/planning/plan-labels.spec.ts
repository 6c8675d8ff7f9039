import { expect, test } from 'vitest';
import { coverOf, planLabels } from './plan-labels';

const MEDIA = {
  tags: { title: 'Own', artist: 'Band', album: '' },
  coverIndex: 2,
  video: { decodes: true, startUs: 0, endUs: 1001 },
};
const labels = (muxer, output = {}) => planLabels('source', output, MEDIA, { muxer });

test('typed tags take the place of those of the source, as one line, and empty ones are left out', () => {
  expect(labels('mp3').tags).toEqual({ title: 'Own', artist: 'Band' });
  expect(labels('mp3', { tags: { title: ' a\0b\r\nc ', artist: '' } }).tags).toEqual({ title: 'a b c' });
  expect(labels('mp3', { tags: { title: '🎧'.repeat(900) } }).tags.title).toBe('🎧'.repeat(500));
});

test('a file type gets only what it can hold', () => {
  expect(labels('wav')).toEqual({ tags: { title: 'Own', artist: 'Band' }, cover: null });
  expect(labels('ac3')).toEqual({ tags: {}, cover: null });
});

test('a file without a picture keeps its own cover when a frame is asked for', () => {
  expect(coverOf('source', { frameAt: 0.5 }, MEDIA).atUs).toBe(500);
  expect(coverOf('source', { frameAt: 0.5 }, { ...MEDIA, video: null }).atUs).toBeNull();
  expect(coverOf('source', undefined, { ...MEDIA, coverIndex: null })).toBeNull();
});
