import { Component, computed, inject, input, resource } from '@angular/core';
import { IonButton, IonContent, IonIcon, NavController } from '@ionic/angular';
import { cutSharp } from 'ionicons/icons';
import { MediaFactsPipe } from '../../pipes/media-facts.pipe';
import { Prompts } from '../../services/device/prompts';
import { OutputActions } from '../../services/export/output-actions';
import { Outputs } from '../../services/export/outputs';
import { Sources } from '../../services/files/sources';
import { Library } from '../../services/library/library';
import { Player } from '../../services/preview/player';
import { previewOf } from '../../services/preview/preview';
import { WAVEFORM_BARS, waveformOf } from '../../services/preview/waveform';
import { singleClip } from '../../shared/model/composition';
import { soundTrack } from '../../shared/model/media-info';
import { OutputFile } from '../../shared/model/records';
import { FileHeading } from '../../shared/ui/file-heading';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { RenameDialog } from '../../shared/ui/rename-dialog';
import { ScrubArea } from '../../shared/ui/scrub-area';
import { Transport } from '../../shared/ui/transport';
import { VideoWindow } from '../../shared/ui/video-window';
import { WaveformView } from '../../shared/ui/waveform-view';
import { OutputKeys } from './output-keys';

@Component({
  selector: 'app-result-page',
  imports: [
    FileHeading,
    IonButton,
    IonContent,
    IonIcon,
    OutputKeys,
    MediaFactsPipe,
    Notice,
    PageHeader,
    RenameDialog,
    ScrubArea,
    Transport,
    VideoWindow,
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

  private readonly prompts = inject(Prompts);
  private readonly sources = inject(Sources);

  readonly id = input.required<string>();
  protected readonly output = computed(() => this.library.outputs.get(this.id()));
  private readonly kind = computed(() => this.output()?.kind);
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
    const track = source && this.kind() === 'audio' && soundTrack(source.media);
    return source && track ? { source, track } : null;
  });

  protected readonly picture = previewOf(
    computed(() => {
      const [source, kind] = [this.source(), this.kind()];
      const options = { picture: kind !== 'audio', loop: kind === 'gif', mostFps: 60 };
      return source ? { composition: singleClip(this.id()), sources: { [this.id()]: source }, ...options } : null;
    }),
  );
  protected readonly scissors = cutSharp;

  protected edit({ name, media }: OutputFile): Promise<boolean> {
    return this.prompts.attempt(async () => {
      const bytes = this.source()?.bytes;
      if (!bytes) return;
      const { id } = await this.sources.add({ name, origin: 'files', bytes }, media);
      await this.navigation.navigateForward(['/edit', id]);
    });
  }

  protected async delete(output: OutputFile): Promise<void> {
    this.player.pause();
    if (await this.actions.delete(output)) await this.navigation.navigateBack('/home/exports');
  }
}
