import { Component, computed, inject, input, linkedSignal, viewChild } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonContent } from '@ionic/angular';
import { throttleTime } from 'rxjs';
import { ExportForm } from '../../services/export/export-form';
import { screenSources } from '../../services/files/screen-sources';
import { filmstripOf } from '../../services/preview/filmstrip';
import { Player } from '../../services/preview/player';
import { previewOf } from '../../services/preview/preview';
import { stemOf } from '../../shared/formats/file-names';
import { GIF_RATES, GIF_WIDTHS, LONGEST_GIF_US } from '../../shared/formats/gif';
import { singleClip } from '../../shared/model/composition';
import { TimeRange } from '../../shared/time/time-range';
import { wholeRange } from '../../shared/time/timeline';
import { TrimRules } from '../../shared/time/trim';
import { Choice, ChoiceKeys } from '../../shared/ui/choice';
import { FilmstripView } from '../../shared/ui/filmstrip-view';
import { formValue } from '../../shared/ui/form-value';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { PictureView } from '../../shared/ui/picture-view';
import { StartBar } from '../../shared/ui/start-bar';
import { Transport } from '../../shared/ui/transport';
import { TrimFields } from '../../shared/ui/trim-fields';
import { TrimSlider } from '../../shared/ui/trim-slider';

const SHORTEST_US = 100_000;
/** While a handle is dragged, the loop starts again this often. */
const RESTART_MS = 250;

@Component({
  selector: 'app-gif-page',
  imports: [
    ChoiceKeys,
    FilmstripView,
    IonContent,
    Notice,
    PageHeader,
    PictureView,
    StartBar,
    Transport,
    TrimFields,
    TrimSlider,
  ],
  providers: [Player],
  templateUrl: './gif-page.html',
  styles: `
    .window {
      gap: 0;
      padding-inline: 16px;
    }
    app-picture-view {
      height: clamp(110px, 23vh, 380px);
      margin-bottom: 10px;
    }
    app-filmstrip {
      height: 40px;
    }
  `,
})
export class GifPage {
  protected readonly player = inject(Player);

  readonly ids = input.required<string>();
  private readonly sources = screenSources(computed(() => [this.ids()]));
  protected readonly form = inject(NonNullableFormBuilder).group({ width: [360], fps: [15] });
  private readonly choices = formValue(this.form);
  protected readonly widths: Choice<number>[] = GIF_WIDTHS.map((px) => ({
    value: px,
    label: `${px}`,
    testId: `width-${px}`,
  }));
  protected readonly rates: Choice<number>[] = GIF_RATES.map((fps) => ({
    value: fps,
    label: `${fps}`,
    testId: `fps-${fps}`,
  }));

  protected readonly rules = computed<TrimRules>(() => ({
    bounds: wholeRange(this.sources.first().media),
    shortestUs: SHORTEST_US,
    longestUs: LONGEST_GIF_US,
  }));
  protected readonly range = linkedSignal<TimeRange>(() => {
    const { startUs, endUs } = this.rules().bounds;
    return { startUs, endUs: Math.min(endUs, startUs + LONGEST_GIF_US) };
  });
  protected readonly times = viewChild(TrimFields);

  private readonly composition = computed(() => singleClip(this.ids(), { trim: this.range(), audio: 'remove' }));
  private readonly looped = toSignal(
    toObservable(this.composition).pipe(throttleTime(RESTART_MS, undefined, { leading: true, trailing: true })),
  );
  protected readonly picture = previewOf(
    computed(() => {
      const [composition, { width, fps }] = [this.looped(), this.choices()];
      return composition
        ? { composition, sources: this.sources.opened(), loop: true, mostFps: fps, framing: { width } }
        : null;
    }),
  );
  protected readonly frames = filmstripOf(() => {
    const source = this.sources.opened()?.[this.ids()];
    return source ? { sourceId: this.ids(), source, range: this.rules().bounds } : null;
  });

  protected readonly job = new ExportForm(
    computed(() => {
      const request = { composition: this.composition(), output: { kind: 'gif' as const, ...this.choices() } };
      return [{ tool: 'gif', name: stemOf(this.sources.first().fileName), projectId: null, request }];
    }),
  );
}
