import { expose, proxy, transfer } from 'comlink';
import { Logging, LogLevel } from 'mediabunny';
import { FailureError, failureOf } from '../../../shared/model/failure';
import { bytesPerSample } from '../../../shared/planning/plan';
import { settleFile } from '../../files/worker/disk-file';
import { EngineApi, Feed } from '../engine-api';
import { transferFailures } from '../failure-transfer';
import { adoptCore, compiledCore } from './ffmpeg/compiled-core';
import { startSpares, windDown } from './ffmpeg/instances';
import { frameTimes, previewPictures } from './preview/preview-pictures';
import { mendClock } from './probe/broken-clock';
import { probeHead } from './probe/ffprobe';
import { probe, probePicked } from './probe/probe';
import { runPlan } from './run-plan';
import { coverPicture } from './sound/cover-picture';
import { decodeSound } from './sound/decode-sound';
import { peaks } from './sound/peaks';

const PROGRESS_INTERVAL_MS = 100;

function feed<T>(
  produce: (signal: AbortSignal) => AsyncGenerator<T>,
  owned: (item: T) => Transferable[] = () => [],
): Feed<T> {
  const closing = new AbortController();
  const items = produce(closing.signal);
  return proxy({
    async next() {
      const item = await items.next();
      return item.done ? null : transfer(item.value, owned(item.value));
    },
    close() {
      closing.abort();
      items.return(null).catch(() => undefined);
    },
  });
}

const api: EngineApi = {
  async load(core) {
    if (core) adoptCore(core);
    await startSpares();
    return compiledCore();
  },
  probe: probePicked,

  async mendClock(bytes, path) {
    const file = await mendClock(bytes, await probeHead(bytes), path);
    await settleFile(path);
    return probe(file);
  },
  async run(plan, sources, path, onProgress) {
    let [reportedAt, most] = [0, 0];
    const file = await runPlan(plan, sources, path, (done) => {
      most = Math.max(most, done);
      if (performance.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
      reportedAt = performance.now();
      onProgress(most);
    });
    const [media] = await Promise.all([windDown(() => probe(file)), settleFile(path)]).catch((error: unknown) => {
      if (failureOf(error).code !== 'unreadable') throw error;
      throw new FailureError({ code: 'wrong-output', detail: "It couldn't be played." });
    });
    return media;
  },
  cover: coverPicture,
  peaks: (source, track, count) => feed((signal) => peaks(source, track, count, signal)),
  frameTimes,
  pictures: (request) =>
    feed(
      (signal) => previewPictures(request, signal),
      (picture) => [picture],
    ),
  sound: (pieces, pcm, sources) => {
    const options = { blockSamples: pcm.sampleRate / 4, windowBytes: 4 * pcm.sampleRate * bytesPerSample(pcm) };
    return feed(
      (signal) => decodeSound(pieces, pcm, sources, { ...options, signal }),
      (block) => [block.buffer],
    );
  },
};

// Mediabunny warns of every codec that it doesn't know, which ffmpeg.wasm then reads.
Logging.level = LogLevel.Errors;
transferFailures();
expose(api);
