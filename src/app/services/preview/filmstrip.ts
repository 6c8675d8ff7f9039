import { inject, Signal, signal } from '@angular/core';
import { TimeRange } from '../../shared/time/time-range';
import { Source } from '../engine/engine-api';
import { whileOnScreen } from './on-screen';
import { Thumbnails } from './thumbnails';

const FRAMES = 8;
/** The frame on show goes first, and a view that is still changing isn't worth drawing. */
const WAIT_MS = 200;

/** Pictures along a range of a source; each is empty until it is known. Must be called while a page is made. */
export function filmstripOf(
  subject: () => { sourceId: string; source: Source; range: TimeRange } | null,
): Signal<readonly string[]> {
  const thumbnails = inject(Thumbnails);
  const frames = signal<readonly string[]>(Array<string>(FRAMES).fill(''));
  let finished = '';

  whileOnScreen((onCleanup) => {
    const wanted = subject();
    const key = JSON.stringify([wanted?.sourceId, wanted?.range]);
    if (!wanted || key === finished) return;
    const leaving = new AbortController();
    const draw = async () => {
      finished = '';
      let index = 0;
      for await (const url of thumbnails.strip(wanted.sourceId, wanted.source, wanted.range, FRAMES, leaving.signal)) {
        if (!leaving.signal.aborted) frames.update((known) => known.with(index++, url));
      }
      if (!leaving.signal.aborted) finished = key;
    };
    // The player reports a picture that can't be decoded.
    const timer = setTimeout(() => void draw().catch(() => undefined), WAIT_MS);
    onCleanup(() => {
      clearTimeout(timer);
      leaving.abort();
    });
  });
  return frames;
}
