import { inject, Signal, signal } from '@angular/core';
import { AudioTrack } from '../../shared/model/media-info';
import { Engine } from '../engine/engine';
import { Source } from '../engine/engine-api';
import { whileOnScreen } from './on-screen';

export const WAVEFORM_BARS = 96;

/**
 * A track's loudness, filling in from the left as it is decoded. Must be called while a page is made.
 */
export function waveformOf(subject: () => { source: Source; track: AudioTrack } | null): Signal<readonly number[]> {
  const engine = inject(Engine);
  const levels = signal<readonly number[]>([]);
  let finished: AudioTrack | null = null;

  const follow = async (source: Source, track: AudioTrack, stop: AbortSignal) => {
    finished = null;
    for await (const known of engine.peaks(source, track, WAVEFORM_BARS, stop)) levels.set(known);
    if (!stop.aborted) finished = track;
  };

  whileOnScreen((onCleanup) => {
    const wanted = subject();
    if (!wanted || wanted.track === finished) return;
    const leaving = new AbortController();
    onCleanup(() => leaving.abort());
    // A file that fails here fails its export too, and is explained there.
    follow(wanted.source, wanted.track, leaving.signal).catch(() => undefined);
  });
  return levels;
}
