import { Component } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonContent, IonIcon } from '@ionic/angular';
import { lockClosedSharp } from 'ionicons/icons';
import { TOOL_IDS, TOOLS } from '../../shared/model/tools';
import { TOOL_ICONS } from '../../shared/ui/tool-icons';
import { HomeHeader } from './home-header';

@Component({
  selector: 'app-tools-tab',
  imports: [HomeHeader, IonContent, IonIcon, RouterLink],
  template: `
    <app-home-header heading="Video To Audio" />
    <ion-content>
      <div class="column">
        <nav class="keys" aria-label="Tools">
          @for (tool of tools; track tool.slug) {
            <a
              class="key"
              [class.main]="tool.isMain"
              [attr.data-testid]="'tool-' + tool.slug"
              [routerLink]="['/pick', tool.slug]"
            >
              <ion-icon [icon]="tool.icon" aria-hidden="true" />
              <span>{{ tool.title }}</span>
              <small>{{ tool.purpose }}</small>
            </a>
          }
        </nav>
        <p class="soft row">
          <ion-icon [icon]="lock" aria-hidden="true" /> Works offline. Your videos stay on this device.
        </p>
      </div>
    </ion-content>
  `,
  styles: `
    .column {
      min-height: min(100%, 740px);
      gap: 14px;
    }
    .keys {
      flex: 1 0 auto;
      grid-template-columns: repeat(auto-fit, minmax(min(max(8.5rem, 31%), 100%), 1fr));
      grid-auto-rows: 1fr;
      gap: 10px;
    }
    .keys .key {
      flex-direction: column;
      align-items: start;
      justify-content: end;
      gap: 2px;
      padding: 12px 12px 14px;
      font-size: clamp(1.25rem, 5.9vw, 1.45rem);
      text-align: start;
    }
    .key ion-icon {
      margin-bottom: auto;
      padding-bottom: 8px;
      font-size: 32px;
    }
    small {
      min-height: 2.4em;
      color: var(--ink-soft);
      font: 400 0.9rem / 1.2 var(--text-face);
      letter-spacing: 0;
      text-transform: none;
    }
    .main small {
      color: inherit;
    }
    p {
      justify-content: center;
      font-size: 0.9rem;
    }
  `,
})
export class ToolsTab {
  protected readonly tools = TOOL_IDS.map((id) => ({
    ...TOOLS[id],
    icon: TOOL_ICONS[id],
    isMain: id === 'extractAudio',
  }));
  protected readonly lock = lockClosedSharp;
}
