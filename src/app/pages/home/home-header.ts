import { Component, inject, input } from '@angular/core';
import { IonButton, IonIcon, NavController } from '@ionic/angular';
import { settingsSharp } from 'ionicons/icons';
import { PageHeader } from '../../shared/ui/page-header';

@Component({
  selector: 'app-home-header',
  imports: [IonButton, IonIcon, PageHeader],
  template: `<app-page-header [heading]="heading()" [back]="null">
    <ion-button data-testid="settings" aria-label="Settings" (click)="navigation.navigateForward('/settings')"
      ><ion-icon slot="icon-only" [icon]="icon" aria-hidden="true"
    /></ion-button>
  </app-page-header>`,
})
export class HomeHeader {
  protected readonly navigation = inject(NavController);
  readonly heading = input.required<string>();
  protected readonly icon = settingsSharp;
}
