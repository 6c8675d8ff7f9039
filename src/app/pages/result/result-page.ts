import { Component, computed, effect, inject, input, resource, untracked } from '@angular/core';
import { IonButton, IonContent, NavController } from '@ionic/angular';
import { MediaFactsPipe } from '../../pipes/media-facts.pipe';
import { OutputActions } from '../../services/export/output-actions';
import { Outputs } from '../../services/export/outputs';
import { Library } from '../../services/library/library';
import { Player } from '../../services/preview/player';
import { WAVEFORM_BARS, waveformOf } from '../../services/preview/waveform';
import { singleClip } from '../../shared/model/composition';
import { soundTrack } from '../../shared/model/media-info';
import { OutputFile } from '../../shared/model/records';
import { FileHeading } from '../../shared/ui/file-heading';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { ScrubArea } from '../../shared/ui/scrub-area';
import { Transport } from '../../shared/ui/transport';
import { WaveformView } from '../../shared/ui/waveform-view';
import { OutputKeys } from './output-keys';

@Component({
  selector: 'app-result-page',
  imports: [
    FileHeading,
    IonButton,
    IonContent,
    OutputKeys,
    MediaFactsPipe,
    Notice,
    PageHeader,
    ScrubArea,
    Transport,
    WaveformView,
  ],
  providers: [Player],
  templateUrl: './result-page.html',
  styleUrl: './result-page.css',
})
export class ResultPage {
  protected readonly actions = inject(OutputActions);
  private readonly library = inject(Library);
  protected readonly navigation = inject(NavController);
  private readonly outputs = inject(Outputs);
  protected readonly player = inject(Player);

  readonly id = input.required<string>();
  protected readonly output = computed(() => this.library.outputs.get(this.id()));
  protected readonly file = resource({
    params: this.id,
    loader: async () => {
      const output = this.output();
      return output && this.outputs.open(output);
    },
  });
  private readonly source = computed(() => (this.file.hasValue() ? this.file.value() : undefined));

  protected readonly bars = WAVEFORM_BARS;
  protected readonly levels = waveformOf(() => {
    const source = this.source();
    const track = source && soundTrack(source.media);
    return source && track ? { source, track } : null;
  });

  constructor() {
    effect(() => {
      const source = this.source();
      untracked(() => source && this.player.load(singleClip('output'), { output: source }));
    });
  }

  protected async delete(output: OutputFile): Promise<void> {
    this.player.pause();
    if (await this.actions.delete(output)) await this.navigation.navigateBack('/home/exports');
  }
}
