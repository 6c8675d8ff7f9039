import { Component, computed, inject, input } from '@angular/core';
import { IonContent } from '@ionic/angular';
import { ExportForm } from '../../services/export/export-form';
import { screenSources } from '../../services/files/screen-sources';
import { Library } from '../../services/library/library';
import { Player } from '../../services/preview/player';
import { previewOf } from '../../services/preview/preview';
import { stemOf } from '../../shared/formats/file-names';
import { singleClip } from '../../shared/model/composition';
import { formValue } from '../../shared/ui/form-value';
import { PageHeader } from '../../shared/ui/page-header';
import { SourcesHeading } from '../../shared/ui/sources-heading';
import { StartBar } from '../../shared/ui/start-bar';
import { VideoChoices, videoChoicesForm, videoOutputOf } from '../../shared/ui/video-choices';
import { VideoWindow } from '../../shared/ui/video-window';

@Component({
  selector: 'app-convert-page',
  imports: [IonContent, PageHeader, SourcesHeading, StartBar, VideoChoices, VideoWindow],
  providers: [Player],
  template: `
    <app-page-header heading="Convert" />
    <ion-content>
      <div class="column tight">
        <app-sources-heading [sources]="sources.records()" />
        @if (sources.records().length === 1) {
          <app-video-window [player]="player" [picture]="picture()" />
        }
        <app-video-choices [form]="form" [choices]="choices()" />
      </div>
    </ion-content>
    <app-start-bar action="Convert" [job]="job" [disabled]="form.invalid" />
  `,
  styles: 'app-video-window { --picture-height: clamp(100px, 100vh - 710px, 400px); }',
})
export class ConvertPage {
  private readonly settings = inject(Library).settings;
  protected readonly player = inject(Player);

  readonly ids = input.required<string>();
  protected readonly sources = screenSources(computed(() => this.ids().split(',')));
  protected readonly form = videoChoicesForm(this.settings().defaultContainer);
  protected readonly choices = formValue(this.form);
  protected readonly picture = previewOf(
    computed(() => ({ composition: singleClip(this.sources.first().id), sources: this.sources.opened() })),
  );

  protected readonly job = new ExportForm(
    computed(() => {
      const output = videoOutputOf(this.choices(), this.settings().keepFps);
      return this.sources.records().map(({ id, fileName }) => ({
        tool: 'convert',
        name: stemOf(fileName),
        projectId: null,
        request: { composition: singleClip(id), output },
      }));
    }),
  );
}
