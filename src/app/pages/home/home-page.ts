import { Component } from '@angular/core';
import { IonIcon, IonLabel, IonTabBar, IonTabButton, IonTabs } from '@ionic/angular';
import { albumsSharp, fileTrayFullSharp, gridSharp } from 'ionicons/icons';
import { JobStrip } from './job-strip';

@Component({
  selector: 'app-home-page',
  imports: [IonIcon, IonLabel, IonTabBar, IonTabButton, IonTabs, JobStrip],
  template: `
    <ion-tabs>
      <app-job-strip />
      <ion-tab-bar slot="bottom">
        @for (tab of tabs; track tab.path) {
          <ion-tab-button [tab]="tab.path" [attr.data-testid]="'tab-' + tab.path">
            <ion-icon [icon]="tab.icon" aria-hidden="true" />
            <ion-label>{{ tab.label }}</ion-label>
          </ion-tab-button>
        }
      </ion-tab-bar>
    </ion-tabs>
  `,
})
export class HomePage {
  protected readonly tabs = [
    { path: 'tools', label: 'Tools', icon: gridSharp },
    { path: 'projects', label: 'Projects', icon: albumsSharp },
    { path: 'exports', label: 'Exports', icon: fileTrayFullSharp },
  ];
}
