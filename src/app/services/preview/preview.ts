import { computed, effect, inject, Signal, untracked } from '@angular/core';
import { Framing, geometryOf } from '../../shared/geometry/geometry';
import { Composition, Edits } from '../../shared/model/composition';
import { framingOf, videoOf } from '../../shared/planning/picture-pieces';
import { ShownPicture } from '../../shared/ui/picture-view';
import { SourcesById } from '../engine/engine-api';
import { Player, PlayOptions } from './player';

export interface PreviewSubject extends PlayOptions {
  readonly composition: Composition;
  readonly sources: SourcesById | undefined;
  /** In place of the composition's own. */
  readonly framing?: Framing;
  /** Edits that are shown but not made, such as no crop while the crop is being drawn. */
  readonly shownAs?: Partial<Edits>;
}

/** Keeps the page's player loaded with `subject`, and gives what its picture view is to draw. Needs an injection context. */
export function previewOf(subject: Signal<PreviewSubject | null>): Signal<ShownPicture | null> {
  const player = inject(Player);
  effect(() => {
    const wanted = subject();
    untracked(() => wanted?.sources && player.load(wanted.composition, wanted.sources, { picture: true, ...wanted }));
  });
  return computed(() => {
    const [wanted, timeline, picture] = [subject(), player.timeline(), player.screen.picture()];
    if (!wanted || !timeline?.[0].media.video) return null;
    const span = timeline.find(({ clip }) => clip.sourceId === picture?.sourceId);
    const shown = span ?? timeline[0];
    const framing = wanted.framing ?? framingOf(timeline, wanted.composition.canvas);
    const geometry = geometryOf(videoOf(shown), { ...shown.clip.edits, ...wanted.shownAs }, framing);
    return { image: span && picture ? picture.image : null, geometry };
  });
}
