import { Component, inject } from '@angular/core';
import { IonContent, IonIcon, NavController } from '@ionic/angular';
import { FileSizePipe } from '../../pipes/file-size.pipe';
import { Picker } from '../../services/device/picker';
import { TOOL_IDS, TOOLS } from '../../shared/model/tools';
import { FileHeading } from '../../shared/ui/file-heading';
import { PageHeader } from '../../shared/ui/page-header';
import { TOOL_ICONS } from '../../shared/ui/tool-icons';

/** Asks what to do with a file that another app has opened in this one. */
@Component({
  selector: 'app-open-with-page',
  imports: [FileHeading, FileSizePipe, IonContent, IonIcon, PageHeader],
  template: `
    <app-page-header heading="Choose a tool" />
    <ion-content>
      @if (file(); as file) {
        <div class="column">
          <app-file-heading [name]="file.name" [facts]="file.size | fileSize" />
          <div class="group">
            @for (tool of tools; track tool.slug) {
              <button class="key" [attr.data-testid]="'open-with-' + tool.slug" (click)="choose(tool.slug)">
                <ion-icon [icon]="tool.icon" aria-hidden="true" />
                <span>
                  {{ tool.title }}
                  <small class="soft">{{ tool.purpose }}</small>
                </span>
              </button>
            }
          </div>
        </div>
      }
    </ion-content>
  `,
  styles: `
    .key {
      justify-content: start;
      gap: 16px;
      padding: 12px 16px 15px;
      font-size: 1.3rem;
      text-align: start;
    }
    .key ion-icon {
      color: var(--signal-ink);
      font-size: 28px;
    }
    small {
      display: block;
      font: 400 0.9rem / 1.3 var(--text-face);
      letter-spacing: 0;
      text-transform: none;
    }
  `,
})
export class OpenWithPage {
  private readonly navigation = inject(NavController);
  protected readonly file = inject(Picker).offered;
  protected readonly tools = TOOL_IDS.map((id) => ({ ...TOOLS[id], icon: TOOL_ICONS[id] }));

  /** The tool's picker takes the file from here, as if it had been picked there. */
  protected choose(slug: string): void {
    void this.navigation.navigateForward(['/pick', slug, { offered: true }], { replaceUrl: true });
  }
}
