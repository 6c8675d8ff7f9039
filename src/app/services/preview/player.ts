import { computed, inject, Injectable, signal, untracked } from '@angular/core';
import { animationFrames, fromEvent, takeUntil } from 'rxjs';
import { isSameState } from '../../shared/editing/history';
import { clamp } from '../../shared/model/clamp';
import { Composition } from '../../shared/model/composition';
import { Failure, failureOf } from '../../shared/model/failure';
import { bySourceId } from '../../shared/planning/plan';
import { heardTrack, soundPiece } from '../../shared/planning/sound-pieces';
import { ROUNDING_US } from '../../shared/time/sampling';
import {
  durationOf,
  outputTimeAt,
  sourceTimeAt,
  Span,
  spanAt,
  spansFrom,
  Timeline,
  timelineOf,
} from '../../shared/time/timeline';
import { Engine } from '../engine/engine';
import { SourcesById } from '../engine/engine-api';
import { Clock, SilentClock } from './clock';
import { whileOnScreen } from './on-screen';
import { Screen } from './screen';
import { Speaker, SPEAKER_PCM } from './speaker';

export interface PlayOptions {
  /** Without this, only the sound is played, and times are those of the whole file. */
  readonly picture?: boolean;
  /** Starts by itself, and again at each end. */
  readonly loop?: boolean;
  readonly mostFps?: number;
  /** Keeps the frames around the one on show ready. */
  readonly steps?: boolean;
}

interface Loaded extends PlayOptions {
  readonly timeline: Timeline;
  readonly sources: SourcesById;
}

/** Playing from this near the end starts again from the start. */
const AT_END_US = 60_000;

const timingOf = ({ timeline, mostFps }: Loaded) => [
  mostFps,
  timeline.map(({ clip, source }) => [
    clip.sourceId,
    clip.audioTrack,
    source,
    clip.edits.speed,
    clip.edits.reverse,
    clip.edits.audio,
  ]),
];

/** Plays a composition, decoding it on demand, so that any format plays. Each page provides its own. */
@Injectable()
export class Player {
  private readonly engine = inject(Engine);
  private readonly loaded = signal<Loaded | null>(null);
  private playback: AbortController | null = null;
  private onScreen = false;
  /** A clip and a time in its source. An editor can put it on a frame that is trimmed away. */
  private readonly cursor = signal({ clip: 0, sourceUs: 0 });

  readonly screen = new Screen((error) => this.fail(error));
  readonly playing = signal(false);
  readonly failure = signal<Failure | null>(null);
  readonly timeline = computed(() => this.loaded()?.timeline ?? null);
  readonly durationUs = computed(() => durationOf(this.timeline() ?? []));
  readonly clipIndex = computed(() => this.cursor().clip);
  readonly sourceUs = computed(() => this.cursor().sourceUs);
  readonly positionUs = computed(() => {
    const span = this.timeline()?.[this.clipIndex()];
    return span ? outputTimeAt(span, this.sourceUs()) : 0;
  });

  constructor() {
    whileOnScreen((onCleanup) => {
      this.onScreen = true;
      untracked(() => (this.loaded()?.loop ? void this.play() : this.showStill()));
      onCleanup(() => {
        this.onScreen = false;
        this.stop();
        this.screen.release();
      });
    });
  }

  /** A change that leaves the timing alone doesn't interrupt playback; nor does any change move an edited clip's cursor. */
  load(composition: Composition, sources: SourcesById, options: PlayOptions = {}): void {
    const mediaOf = (id: string) => ({ ...bySourceId(sources, id).media, ...(options.picture ? {} : { video: null }) });
    const before = this.loaded();
    const loaded = { ...options, sources, timeline: timelineOf(composition, mediaOf) };
    this.loaded.set(loaded);
    if (before && isSameState(timingOf(before), timingOf(loaded))) return;
    const keepsCursor = before && options.picture && !options.loop && composition.clips.length === 1;
    if (keepsCursor) this.seekSource(this.sourceUs());
    else this.seek(0);
    if (options.loop && !this.playing()) void this.play();
  }

  toggle(): void {
    if (this.playing()) this.pause();
    else void this.play();
  }

  pause(): void {
    this.stop();
    this.showStill();
  }

  seek(outputUs: number): void {
    this.moveCursor(() => this.placeAt(outputUs));
  }

  seekSource(sourceUs: number): void {
    this.moveCursor(() => this.cursor.update(({ clip }) => ({ clip, sourceUs })));
  }

  private moveCursor(move: () => void): void {
    const resume = this.playing();
    this.stop();
    move();
    if (resume) void this.play();
    else this.showStill();
  }

  private placeAt(outputUs: number): void {
    const timeline = this.timeline();
    if (!timeline) return;
    const span = spanAt(timeline, outputUs);
    const sourceUs = clamp(Math.round(sourceTimeAt(span, outputUs)), span.source.startUs, span.source.endUs);
    this.cursor.set({ clip: timeline.indexOf(span), sourceUs });
  }

  private showStill(): void {
    const [loaded, { clip, sourceUs }] = [this.loaded(), this.cursor()];
    const span = loaded?.timeline[clip];
    if (!loaded?.picture || !span || !this.onScreen) return;
    // The end of a range is where its last frame ends.
    const us = sourceUs === span.source.endUs ? sourceUs - 2 * ROUNDING_US : sourceUs;
    void this.screen.showStill(
      span.clip.sourceId,
      bySourceId(loaded.sources, span.clip.sourceId),
      us,
      loaded.steps === true,
    );
  }

  private stop(): void {
    this.playback?.abort();
    this.playback = null;
    this.playing.set(false);
  }

  private fail(error: unknown): void {
    this.stop();
    this.failure.set(failureOf(error));
  }

  private async play(): Promise<void> {
    const loaded = this.loaded();
    if (!loaded || !this.onScreen) return;
    const fromUs = this.positionUs() < this.durationUs() - AT_END_US ? this.positionUs() : 0;
    const spans = spansFrom(loaded.timeline, fromUs);
    const { signal } = (this.playback = new AbortController());
    const clock = this.clockFor(spans, loaded, fromUs, signal);
    const clockUs = () => fromUs + clock.playedUs;
    this.failure.set(null);
    this.playing.set(true);
    animationFrames()
      .pipe(takeUntil(fromEvent(signal, 'abort')))
      .subscribe(() => this.placeAt(clockUs()));
    try {
      if (loaded.picture)
        await this.screen.start(spans, { sources: loaded.sources, mostFps: loaded.mostFps ?? 30, clockUs }, signal);
      if (!signal.aborted) await clock.run();
    } catch (error) {
      if (!signal.aborted) this.fail(error);
    }
    if (signal.aborted) return;
    this.stop();
    this.placeAt(this.durationUs());
    if (loaded.loop) void this.play();
    else this.showStill();
  }

  private clockFor(spans: readonly Span[], { sources }: Loaded, fromUs: number, signal: AbortSignal): Clock {
    if (!spans.some(heardTrack)) return new SilentClock(durationOf(spans) - fromUs, signal);
    const pieces = spans.map((span) => soundPiece(span, heardTrack(span), SPEAKER_PCM.sampleRate, spans.length > 1));
    return new Speaker(this.engine.sound(pieces, SPEAKER_PCM, sources, signal), signal);
  }
}
