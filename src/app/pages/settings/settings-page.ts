import { Component, inject } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonContent, IonToggle } from '@ionic/angular';
import { concatMap } from 'rxjs';
import { FileSizePipe } from '../../pipes/file-size.pipe';
import { Prompts } from '../../services/device/prompts';
import { Cache } from '../../services/files/cache';
import { Library } from '../../services/library/library';
import { AUDIO_FORMAT_IDS } from '../../shared/formats/audio-formats';
import { formatBytes } from '../../shared/formats/file-size';
import { ChoiceKeys } from '../../shared/ui/choice';
import { PageHeader } from '../../shared/ui/page-header';
import { CONTAINER_CHOICES } from '../../shared/ui/video-choices';

@Component({
  selector: 'app-settings-page',
  imports: [ChoiceKeys, FileSizePipe, IonContent, IonToggle, PageHeader, ReactiveFormsModule, RouterLink],
  templateUrl: './settings-page.html',
  styles: `
    .column {
      padding-bottom: calc(var(--gutter) + var(--ion-safe-area-bottom, 0px));
    }
    app-choice {
      --key-width: 2.95rem;
    }
    ion-toggle {
      width: 100%;
      min-height: var(--target);
    }
    dl {
      margin: 0;
    }
    dl div {
      display: flex;
      justify-content: space-between;
    }
    dl div:last-child {
      padding-top: 8px;
      border-top: 1px solid var(--edge);
    }
  `,
})
export class SettingsPage {
  private readonly cache = inject(Cache);
  private readonly library = inject(Library);
  private readonly prompts = inject(Prompts);

  protected readonly form = inject(NonNullableFormBuilder).group(this.library.settings());
  protected readonly audioFormats = AUDIO_FORMAT_IDS.map((id) => ({ value: id, label: id, testId: `format-${id}` }));
  protected readonly containers = CONTAINER_CHOICES;
  protected readonly usage = this.cache.usage;

  constructor() {
    this.form.valueChanges
      .pipe(
        concatMap((change) => this.prompts.attempt(() => this.library.saveSettings(change))),
        takeUntilDestroyed(),
      )
      .subscribe((saved) => {
        if (!saved) this.form.reset(this.library.settings(), { emitEvent: false });
      });
  }

  protected clearCache(): Promise<boolean> {
    return this.prompts.attempt(async () => {
      const before = this.usage().cacheBytes;
      await this.cache.clear();
      return `Freed ${formatBytes(Math.max(0, before - this.usage().cacheBytes))}`;
    });
  }
}
