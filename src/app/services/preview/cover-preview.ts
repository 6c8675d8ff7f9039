import { computed, effect, inject, resource, Signal } from '@angular/core';
import { Cover } from '../../shared/planning/plan-labels';
import { Engine } from '../engine/engine';
import { Sources } from '../files/sources';

/** The address of a cover's picture, exactly as an export would hold it. Needs an injection context. */
export function coverPreview(cover: () => Cover | null): Signal<string | null> {
  const [engine, sources] = [inject(Engine), inject(Sources)];
  const wanted = computed(() => cover() ?? undefined, {
    equal: (a, b) => a?.sourceId === b?.sourceId && a?.atUs === b?.atUs,
  });
  const address = resource({
    params: wanted,
    loader: async ({ params }) => {
      const picture = await engine.cover(await sources.open(params.sourceId), params.atUs);
      return picture && URL.createObjectURL(new Blob([picture]));
    },
  });
  const shown = computed(() => (address.hasValue() ? address.value() : null));
  effect((onCleanup) => {
    const url = shown();
    if (url) onCleanup(() => URL.revokeObjectURL(url));
  });
  return shown;
}
