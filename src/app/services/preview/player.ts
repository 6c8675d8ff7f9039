import { inject, Injectable, signal } from '@angular/core';
import { animationFrames, fromEvent, takeUntil } from 'rxjs';
import { clamp } from '../../shared/model/clamp';
import { Composition } from '../../shared/model/composition';
import { Failure, failureOf } from '../../shared/model/failure';
import { soundTrack } from '../../shared/model/media-info';
import { bySourceId } from '../../shared/planning/plan';
import { lengthUs, toSamples } from '../../shared/time/time-range';
import { Engine } from '../engine/engine';
import { SourcesById } from '../engine/engine-api';
import { whileOnScreen } from './on-screen';
import { Speaker, SPEAKER_PCM } from './speaker';

/** Plays a composition, decoding it on demand, so that any format plays. Each screen provides its own. */
@Injectable()
export class Player {
  private readonly engine = inject(Engine);
  private loaded: { composition: Composition; sources: SourcesById } | null = null;
  private playback: AbortController | null = null;

  readonly playing = signal(false);
  readonly positionUs = signal(0);
  readonly durationUs = signal(0);
  readonly failure = signal<Failure | null>(null);

  constructor() {
    whileOnScreen((onCleanup) => onCleanup(() => this.pause()));
  }

  load(composition: Composition, sources: SourcesById): void {
    this.pause();
    this.loaded = { composition, sources };
    const [clip] = composition.clips;
    this.durationUs.set(
      clip.edits.trim ? lengthUs(clip.edits.trim) : bySourceId(sources, clip.sourceId).media.durationUs,
    );
    this.positionUs.set(0);
  }

  toggle(): void {
    if (this.playing()) this.pause();
    else void this.play();
  }

  pause(): void {
    this.playback?.abort();
    this.playback = null;
    this.playing.set(false);
  }

  seek(us: number): void {
    const resume = this.playing();
    this.pause();
    this.positionUs.set(clamp(us, 0, this.durationUs()));
    if (resume) void this.play();
  }

  private async play(): Promise<void> {
    if (!this.loaded) return;
    const { composition, sources } = this.loaded;
    const [clip] = composition.clips;
    const track = soundTrack(bySourceId(sources, clip.sourceId).media, clip.audioTrack);
    if (!track) return;
    const fromUs = this.positionUs() < this.durationUs() ? this.positionUs() : 0;
    const zeroUs = clip.edits.trim?.startUs ?? 0;
    const range = { startUs: zeroUs + fromUs, endUs: zeroUs + this.durationUs() };
    const piece = {
      sourceId: clip.sourceId,
      trackIndex: track.index,
      range,
      samples: toSamples(lengthUs(range), SPEAKER_PCM.sampleRate),
    };
    const { signal } = (this.playback = new AbortController());
    const speaker = new Speaker();
    this.playing.set(true);
    animationFrames()
      .pipe(takeUntil(fromEvent(signal, 'abort')))
      .subscribe(() => this.positionUs.set(fromUs + speaker.playedUs));
    try {
      await speaker.play(this.engine.sound([piece], SPEAKER_PCM, sources, signal), signal);
      if (!signal.aborted) this.positionUs.set(this.durationUs());
    } catch (error) {
      this.failure.set(failureOf(error));
    }
    if (!signal.aborted) this.pause();
  }
}
