import { Component, computed, inject, input } from '@angular/core';
import { FormControl } from '@angular/forms';
import { IonContent } from '@ionic/angular';
import { ExportForm } from '../../services/export/export-form';
import { screenSources } from '../../services/files/screen-sources';
import { Player } from '../../services/preview/player';
import { previewOf } from '../../services/preview/preview';
import { containerOf } from '../../shared/formats/containers';
import { stemOf } from '../../shared/formats/file-names';
import { AudioMode, singleClip } from '../../shared/model/composition';
import { VideoOutput } from '../../shared/model/export-request';
import { Choice, ChoiceKeys } from '../../shared/ui/choice';
import { formValue } from '../../shared/ui/form-value';
import { PageHeader } from '../../shared/ui/page-header';
import { SourcesHeading } from '../../shared/ui/sources-heading';
import { StartBar } from '../../shared/ui/start-bar';
import { VideoWindow } from '../../shared/ui/video-window';

@Component({
  selector: 'app-mute-page',
  imports: [ChoiceKeys, IonContent, PageHeader, SourcesHeading, StartBar, VideoWindow],
  providers: [Player],
  template: `
    <app-page-header heading="Quick Mute" />
    <ion-content>
      <div class="column tight">
        <app-sources-heading [sources]="sources.records()" />
        @if (sources.records().length === 1) {
          <app-video-window [player]="player" [picture]="picture()" />
        }
        <app-choice legend="Sound" [choices]="modes" [control]="control" />
        <p class="soft">Some apps refuse a video that has no sound track. Mute suits them all.</p>
      </div>
    </ion-content>
    <app-start-bar [action]="mode() === 'mute' ? 'Mute' : 'Strip the sound'" [job]="job" />
  `,
  styles: 'app-video-window { --picture-height: clamp(120px, 32vh, 400px); }',
})
export class MutePage {
  protected readonly player = inject(Player);

  readonly ids = input.required<string>();
  protected readonly sources = screenSources(computed(() => this.ids().split(',')));
  protected readonly control = new FormControl<AudioMode>('mute', { nonNullable: true });
  protected readonly mode = formValue(this.control);
  protected readonly modes: Choice<AudioMode>[] = [
    { value: 'mute', label: 'Mute', detail: 'A silent track', testId: 'audio-mute' },
    { value: 'remove', label: 'Strip', detail: 'No track at all', testId: 'audio-remove' },
  ];
  protected readonly picture = previewOf(
    computed(() => ({
      composition: singleClip(this.sources.first().id, { audio: this.mode() }),
      sources: this.sources.opened(),
    })),
  );

  protected readonly job = new ExportForm(
    computed(() =>
      this.sources.records().map((source) => {
        const own = containerOf(source);
        const output: VideoOutput = {
          kind: 'video',
          container: own ?? 'mp4',
          quality: 'original',
          keepFps: true,
          keepsCodec: own !== null,
          maxBytes: null,
        };
        const request = { composition: singleClip(source.id, { audio: this.mode() }), output };
        return { tool: 'mute', name: stemOf(source.fileName), projectId: null, request };
      }),
    ),
  );
}
