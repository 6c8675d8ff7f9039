import { AudioTrack } from '../../../../shared/model/media-info';
import { PcmFormat } from '../../../../shared/planning/plan';
import { toSamples } from '../../../../shared/time/time-range';
import { freeBytes } from '../../../files/worker/free-bytes';
import { Source } from '../../engine-api';
import { decodeSound } from './decode-sound';

const REPORT_MS = 100;

/** The loudness of each of `count` equal stretches of a source, from 0 to 1: a longer list as each becomes known. */
export async function* peaks(
  source: Source,
  track: AudioTrack,
  count: number,
  signal: AbortSignal,
): AsyncGenerator<number[]> {
  const pcm: PcmFormat = { sampleRate: track.sampleRate, channels: 1, layout: 'mono', sampleFormat: 's16' };
  const piece = {
    sourceId: 'source',
    trackIndex: track.index,
    range: { startUs: 0, endUs: track.endUs },
    samples: null,
  };
  const stretch = Math.max(1, toSamples(source.media.durationUs, pcm.sampleRate) / count);
  const levels: number[] = [];
  let position = 0;
  let squares = 0;
  let reportedAt = 0;
  for await (const block of decodeSound([piece], pcm, { source }, { blockSamples: 2 ** 17, signal })) {
    for (const sample of new Int16Array(block.buffer)) {
      squares += sample * sample;
      if (++position < (levels.length + 1) * stretch) continue;
      levels.push(Math.sqrt(squares / stretch) / 2 ** 15);
      squares = 0;
    }
    freeBytes(block);
    if (performance.now() - reportedAt < REPORT_MS) continue;
    yield levels.slice(0, count);
    reportedAt = performance.now();
  }
  levels.push(Math.sqrt(squares / stretch) / 2 ** 15);
  yield Array.from({ length: count }, (_, index) => levels[index] ?? 0);
}
