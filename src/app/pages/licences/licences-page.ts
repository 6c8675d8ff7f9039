import { Component, resource } from '@angular/core';
import { IonContent } from '@ionic/angular';
import { BUNDLED_LIBRARIES, LICENCE_TEXTS } from '../../shared/model/bundled-libraries';
import { PageHeader } from '../../shared/ui/page-header';

@Component({
  selector: 'app-licences-page',
  imports: [IonContent, PageHeader],
  template: `
    <app-page-header heading="Licences" back="/settings" />
    <ion-content>
      <div class="column">
        <p>
          This app holds FFmpeg, built under the GNU General Public License, version 2 or later, and so is under that
          licence too. You may use, change and share it. It comes with no warranty.
        </p>
        <p>
          Whoever distributes the app must pass on that licence, and give or offer the complete source of the app and of
          the FFmpeg core on the same terms. The core's source is at github.com/ffmpegwasm/ffmpeg.wasm.
        </p>
        <div>
          @for (library of libraries; track library.name) {
            <details data-testid="library">
              <summary>
                <b>{{ library.name }}</b>
                <span class="soft">{{ library.use }}</span>
                <span class="counter">{{ library.licence }}</span>
              </summary>
              <pre>{{ texts.hasValue() ? texts.value()[library.name] : '' }}</pre>
            </details>
          }
        </div>
      </div>
    </ion-content>
  `,
  styles: `
    p {
      margin: 0;
      overflow-wrap: anywhere;
    }
    details {
      border-top: 1px solid var(--edge);
    }
    summary {
      padding: 10px 0;
      cursor: pointer;
    }
    summary span {
      display: block;
    }
    pre {
      font: 0.75rem var(--counter-face);
      overflow-wrap: anywhere;
      white-space: pre-line;
    }
  `,
})
export class LicencesPage {
  protected readonly libraries = BUNDLED_LIBRARIES;
  protected readonly texts = resource({
    loader: async () => (await (await fetch(LICENCE_TEXTS)).json()) as Record<string, string>,
  });
}
