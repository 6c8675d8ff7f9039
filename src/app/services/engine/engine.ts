import { Injectable } from '@angular/core';
import { proxy, releaseProxy, Remote } from 'comlink';
import { AudioTrack, MediaInfo, VideoTrack } from '../../shared/model/media-info';
import { Capabilities, PcmFormat, Plan, SoundPiece } from '../../shared/planning/plan';
import { ByteSource } from '../files/byte-source';
import { canEncodeH264, decodableCodecs } from './device-codecs';
import { EngineApi, Feed, PictureRequest, Source, SourcesById } from './engine-api';
import { WorkerLink } from './worker-link';

/** Past this, more encoders cost more memory than they save time. */
const MOST_CORES = 6;
/** Chromium often never frees a worker that is ended while its own workers are ending, which adds up in a batch. */
const WIND_DOWN_MS = 500;
/** By then the previews of the screen before have stopped, and a short job is over. */
const VIEWER_KEPT_MS = 1000;

/**
 * The one door to the media engines. Probes and previews share a worker. Each job gets its own, so that stopping it,
 * or its crashing, touches nothing else, and its memory goes with it.
 */
@Injectable({ providedIn: 'root' })
export class Engine {
  private shared: WorkerLink<EngineApi> | null = null;
  private spare: WorkerLink<EngineApi> | null = null;
  private core: WebAssembly.Module | undefined;
  private readonly openFeeds = new Set<unknown>();

  /** Loads the engines ahead of need. */
  warmUp(): void {
    if (!this.spare || this.spare.ended) this.spare = new WorkerLink('engine');
    this.loadCore(this.spare).catch(() => undefined); // The first real call reports a failure.
  }

  /** What this device can do for these pictures. */
  async capabilities(videos: readonly VideoTrack[]): Promise<Capabilities> {
    const [decoders, encodesH264] = await Promise.all([decodableCodecs(videos), canEncodeH264()]);
    const cores = Math.min(navigator.hardwareConcurrency, MOST_CORES);
    return { cores, packetCopy: true, streamCopy: true, decoders, encodesH264, fitting: null };
  }

  probe(bytes: ByteSource): Promise<MediaInfo | null> {
    return this.viewer.call((api) => api.probe(bytes));
  }

  mendClock(bytes: ByteSource, path: string): Promise<MediaInfo> {
    return this.viewer.call((api) => api.mendClock(bytes, path));
  }

  async run(
    plan: Plan,
    sources: SourcesById,
    path: string,
    onProgress: (done: number) => void,
    signal: AbortSignal,
  ): Promise<MediaInfo> {
    signal.throwIfAborted();
    const worker = this.spare && !this.spare.ended ? this.spare : new WorkerLink<EngineApi>('engine');
    this.spare = null;
    const stop = () => worker.end(signal.reason as Error);
    signal.addEventListener('abort', stop);
    const freeing = setTimeout(() => this.freeViewer(), VIEWER_KEPT_MS);
    try {
      await this.loadCore(worker);
      const media = await worker.call((api) => api.run(plan, sources, path, proxy(onProgress)));
      setTimeout(() => worker.end(), WIND_DOWN_MS);
      return media;
    } catch (error) {
      worker.end();
      throw error;
    } finally {
      clearTimeout(freeing);
      signal.removeEventListener('abort', stop);
      this.warmUp();
    }
  }

  frameTimes(source: Source, video: VideoTrack): Promise<number[]> {
    return this.viewer.call((api) => api.frameTimes(source, video));
  }

  pictures(request: PictureRequest, signal: AbortSignal): AsyncGenerator<ImageBitmap> {
    return this.read((api) => api.pictures(request), signal);
  }

  cover(source: Source, atUs: number | null): Promise<Uint8Array<ArrayBuffer> | null> {
    return this.viewer.call((api) => api.cover(source, atUs));
  }

  peaks(source: Source, track: AudioTrack, count: number, signal: AbortSignal): AsyncGenerator<number[]> {
    return this.read((api) => api.peaks(source, track, count), signal);
  }

  sound(
    pieces: readonly SoundPiece[],
    pcm: PcmFormat,
    sources: SourcesById,
    signal: AbortSignal,
  ): AsyncGenerator<Uint8Array<ArrayBuffer>> {
    return this.read((api) => api.sound(pieces, pcm, sources), signal);
  }

  private get viewer(): WorkerLink<EngineApi> {
    if (this.shared && !this.shared.ended) return this.shared;
    const worker = (this.shared = new WorkerLink<EngineApi>('engine'));
    if (this.core) worker.call((api) => api.load(this.core)).catch(() => undefined); // Its next call fails too.
    return worker;
  }

  /** An idle worker keeps some 100 MB of its last previews, which a job can use. */
  private freeViewer(): void {
    if (this.openFeeds.size === 0 && this.shared?.idle) this.shared.end();
  }

  private loadCore(worker: WorkerLink<EngineApi>): Promise<unknown> {
    return worker.call(async (api) => api.load((this.core ??= await this.viewer.call((viewer) => viewer.load()))));
  }

  /** Ends quietly when `signal` is aborted. */
  private async *read<T>(open: (api: Remote<EngineApi>) => Promise<Feed<T>>, signal: AbortSignal): AsyncGenerator<T> {
    const worker = this.viewer;
    const feed = (await worker.call(open)) as Remote<Feed<T>>;
    const close = () => this.openFeeds.delete(feed) && void feed.close();
    signal.addEventListener('abort', close);
    this.openFeeds.add(feed);
    try {
      while (!signal.aborted) {
        const item = (await worker.call(() => feed.next())) as T | null;
        if (item === null) return;
        yield item;
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      signal.removeEventListener('abort', close);
      close();
      feed[releaseProxy]();
    }
  }
}
