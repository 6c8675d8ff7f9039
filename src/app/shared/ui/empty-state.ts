import { Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular';

@Component({
  selector: 'app-empty-state',
  imports: [IonIcon],
  template: '<ion-icon [icon]="icon()" aria-hidden="true" /><p>{{ message() }}</p>',
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      align-items: center;
      justify-content: center;
      gap: 16px;
      min-height: 80%;
      padding: var(--gutter);
      text-align: center;
    }
    ion-icon {
      color: var(--edge);
      font-size: 64px;
    }
    p {
      margin: 0;
      font-size: 1.1rem;
    }
  `,
})
export class EmptyState {
  readonly icon = input.required<string>();
  readonly message = input.required<string>();
}
