import { Component, input } from '@angular/core';
import { IonBackButton, IonButtons, IonHeader, IonTitle, IonToolbar } from '@ionic/angular';

/** A screen's title, its way back, and any buttons put inside it. */
@Component({
  selector: 'app-page-header',
  imports: [IonBackButton, IonButtons, IonHeader, IonTitle, IonToolbar],
  template: `
    <ion-header>
      <ion-toolbar>
        @if (back(); as href) {
          <ion-buttons slot="start"><ion-back-button [defaultHref]="href" text="" /></ion-buttons>
        }
        <ion-title role="heading" aria-level="1">{{ heading() }}</ion-title>
        <ion-buttons slot="end"><ng-content /></ion-buttons>
      </ion-toolbar>
    </ion-header>
  `,
})
export class PageHeader {
  readonly heading = input.required<string>();
  /** Where Back leads when there is no screen to return to. Null for no Back. */
  readonly back = input<string | null>('/home/tools');
}
