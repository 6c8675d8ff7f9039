import { Component } from '@angular/core';

/** Pins a screen's main action at the bottom, clear of the home bar. */
@Component({
  selector: 'app-action-bar',
  template: '<div class="column"><ng-content /></div>',
  styles: `
    :host {
      --key-width: 130px; /* Two keys stay side by side in large text, or they would cover the screen. */
      padding-bottom: var(--ion-safe-area-bottom, 0);
      border-top: 1px solid var(--edge);
      background: var(--ground);
    }
    .column {
      gap: 8px;
      padding-block: 10px 12px;
    }
  `,
})
export class ActionBar {}
