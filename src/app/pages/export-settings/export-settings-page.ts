import { Component, computed, inject } from '@angular/core';
import { IonContent } from '@ionic/angular';
import { TimecodePipe } from '../../pipes/timecode.pipe';
import { Draft } from '../../services/export/draft';
import { ExportForm } from '../../services/export/export-form';
import { Library } from '../../services/library/library';
import { playableContainerOf } from '../../shared/formats/containers';
import { FileHeading } from '../../shared/ui/file-heading';
import { formValue } from '../../shared/ui/form-value';
import { PageHeader } from '../../shared/ui/page-header';
import { StartBar } from '../../shared/ui/start-bar';
import { VideoChoices, videoChoicesForm, videoOutputOf } from '../../shared/ui/video-choices';

@Component({
  selector: 'app-export-settings-page',
  imports: [FileHeading, IonContent, PageHeader, StartBar, TimecodePipe, VideoChoices],
  template: `
    <app-page-header heading="Export Settings" />
    <ion-content>
      <div class="column">
        @let plan = job.plan();
        <app-file-heading
          [name]="draft?.name ?? ''"
          [facts]="plan ? (plan.expected.durationUs | timecode: 'milliseconds') : '–'"
        />
        <app-video-choices [form]="form" [choices]="choices()" />
      </div>
    </ion-content>
    <app-start-bar action="Export" [job]="job" [disabled]="form.invalid" />
  `,
})
export class ExportSettingsPage {
  private readonly library = inject(Library);
  protected readonly draft = inject(Draft).current();
  private readonly source = this.library.sources.get(this.draft?.composition.clips[0].sourceId ?? '');
  protected readonly form = videoChoicesForm(this.source ? playableContainerOf(this.source) : 'mp4');
  protected readonly choices = formValue(this.form);

  protected readonly job = new ExportForm(
    computed(() => {
      if (!this.draft) return [];
      const { composition, ...job } = this.draft;
      return [
        { ...job, request: { composition, output: videoOutputOf(this.choices(), this.library.settings().keepFps) } },
      ];
    }),
  );
}
