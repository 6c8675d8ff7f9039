import { computed, effect, inject, resource, Signal, untracked } from '@angular/core';
import { FailureError } from '../../shared/model/failure';
import { SourceMedia } from '../../shared/model/records';
import { SourcesById } from '../engine/engine-api';
import { Library } from '../library/library';
import { markAllInUse } from './locks';
import { Sources } from './sources';

export interface ScreenSources {
  readonly records: Signal<readonly SourceMedia[]>;
  readonly first: Signal<SourceMedia>;
  /** Undefined until all are open, and if one is gone. */
  readonly opened: Signal<SourcesById | undefined>;
  readonly gone: Signal<boolean>;
}

/** The sources that a screen works on, kept from being cleared for as long as it exists. Needs an injection context. */
export function screenSources(ids: Signal<readonly string[]>): ScreenSources {
  const library = inject(Library);
  const sources = inject(Sources);
  effect((onCleanup) => {
    const marked = markAllInUse(ids());
    onCleanup(() => void marked.then((release) => release()));
  });
  const opening = resource({ params: ids, loader: ({ params }) => sources.openAll(params) });
  // A record is written again when its copy is done, which changes nothing that a screen shows.
  const records = computed(() => ids().flatMap((id) => untracked(() => library.sources.get(id)) ?? []));
  return {
    records,
    first: computed(() => {
      const [first] = records();
      if (!first) throw new FailureError({ code: 'source-gone' });
      return first;
    }),
    opened: computed(() => (opening.hasValue() ? opening.value() : undefined)),
    gone: computed(() => opening.status() === 'error'),
  };
}
