import { Component, computed, effect, inject, input, linkedSignal, signal, untracked, viewChild } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { IonContent } from '@ionic/angular';
import { TrackChoicesPipe } from '../../pipes/track-choices.pipe';
import { ExportForm } from '../../services/export/export-form';
import { screenSources } from '../../services/files/screen-sources';
import { Library } from '../../services/library/library';
import { Player } from '../../services/preview/player';
import { WAVEFORM_BARS, waveformOf } from '../../services/preview/waveform';
import { AUDIO_CODECS } from '../../shared/formats/audio-codecs';
import { AUDIO_FORMAT_IDS, AUDIO_FORMATS, DEFAULT_BITRATE_KBPS } from '../../shared/formats/audio-formats';
import { stemOf } from '../../shared/formats/file-names';
import { singleClip } from '../../shared/model/composition';
import { AudioOutput } from '../../shared/model/export-request';
import { playableTracks, soundTrack } from '../../shared/model/media-info';
import { TimeRange } from '../../shared/time/time-range';
import { asTrim, TrimRules } from '../../shared/time/trim';
import { Choice, ChoiceKeys } from '../../shared/ui/choice';
import { formValue } from '../../shared/ui/form-value';
import { PageHeader } from '../../shared/ui/page-header';
import { ScrubArea } from '../../shared/ui/scrub-area';
import { SourcesHeading } from '../../shared/ui/sources-heading';
import { StartBar } from '../../shared/ui/start-bar';
import { Transport } from '../../shared/ui/transport';
import { TrimFields } from '../../shared/ui/trim-fields';
import { TrimSlider } from '../../shared/ui/trim-slider';
import { WaveformView } from '../../shared/ui/waveform-view';
import { BitratePicker } from './bitrate-picker';
import { LabelChoices, LabelFields } from './label-fields';

type Format = AudioOutput['format'];

const FORMATS: Choice<Format>[] = [...AUDIO_FORMAT_IDS, 'original' as const].map((id) => ({
  value: id,
  label: id,
  testId: `format-${id}`,
}));
const SHORTEST_US = 50_000;

@Component({
  selector: 'app-extract-audio-page',
  imports: [
    BitratePicker,
    ChoiceKeys,
    IonContent,
    LabelFields,
    PageHeader,
    ScrubArea,
    SourcesHeading,
    StartBar,
    TrackChoicesPipe,
    Transport,
    TrimFields,
    TrimSlider,
    WaveformView,
  ],
  providers: [Player],
  templateUrl: './extract-audio-page.html',
  styleUrl: './extract-audio-page.css',
})
export class ExtractAudioPage {
  protected readonly player = inject(Player);

  readonly ids = input.required<string>();
  protected readonly sources = screenSources(computed(() => this.ids().split(',')));
  protected readonly source = this.sources.first;
  /** Several files share the choices that don't depend on what is in them: no trim, and each one's default track. */
  protected readonly several = computed(() => this.sources.records().length > 1);

  protected readonly form = inject(NonNullableFormBuilder).group({
    format: [inject(Library).settings().defaultAudioFormat as Format],
    bitrateKbps: [DEFAULT_BITRATE_KBPS],
    speech: [false],
    audioTrack: [-1],
  });
  protected readonly choices = formValue(this.form);
  protected readonly formats = FORMATS;
  protected readonly format = computed(() => {
    const { format } = this.choices();
    return format === 'original' ? null : AUDIO_FORMATS[format];
  });
  protected readonly takesBitrate = computed(() => {
    const format = this.format();
    return format !== null && !AUDIO_CODECS[format.codec].lossless;
  });

  protected readonly tracks = computed(() => (this.several() ? [] : playableTracks(this.source().media)));
  private readonly track = computed(() =>
    this.several() ? null : soundTrack(this.source().media, this.choices().audioTrack),
  );
  protected readonly rules = computed<TrimRules>(() => ({
    bounds: { startUs: 0, endUs: this.source().media.durationUs },
    shortestUs: SHORTEST_US,
  }));
  protected readonly range = linkedSignal<TimeRange>(() => this.rules().bounds);
  private readonly composition = computed(() =>
    singleClip(this.source().id, { trim: asTrim(this.range(), this.rules().bounds) }, this.track()?.index),
  );

  protected readonly times = viewChild(TrimFields);
  protected readonly bars = WAVEFORM_BARS;
  protected readonly levels = waveformOf(() => {
    const [source, track] = [this.sources.opened()?.[this.source().id], this.track()];
    return source && track ? { source, track } : null;
  });

  protected readonly labels = signal<LabelChoices | null>(null);
  protected readonly job = new ExportForm(
    computed(() => {
      const { format, bitrateKbps, speech } = this.choices();
      const output: AudioOutput = {
        kind: 'audio',
        format,
        bitrateKbps: speech ? 'speech' : bitrateKbps,
        ...this.labels(),
      };
      return this.sources.records().map(({ id, fileName }) => ({
        tool: 'extractAudio',
        name: stemOf(fileName),
        projectId: null,
        request: { composition: this.several() ? singleClip(id) : this.composition(), output },
      }));
    }),
  );

  protected readonly fileTypes = computed(() => this.job.plans().map((plan) => plan.fileType));

  constructor() {
    effect(() => this.form.controls.audioTrack.setValue(soundTrack(this.source().media)?.index ?? -1));
    effect(() => {
      const [composition, sources] = [this.composition(), this.sources.opened()];
      untracked(() => sources && this.player.load(composition, sources));
    });
  }
}
