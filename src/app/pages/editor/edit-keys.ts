import { Component, input, model, output } from '@angular/core';
import { IonIcon } from '@ionic/angular';
import { cropSharp, playBackSharp, refreshSharp, swapHorizontalSharp, swapVerticalSharp } from 'ionicons/icons';
import { turnClockwise } from '../../shared/editing/edits';
import { Edits } from '../../shared/model/composition';

/** The edits that take one tap. */
@Component({
  selector: 'app-edit-keys',
  imports: [IonIcon],
  host: { class: 'keys' },
  template: `
    @let now = edits();
    <button
      class="key"
      data-testid="edit-crop"
      [attr.aria-pressed]="cropping()"
      [class.set]="now.crop"
      (click)="cropping.set(!cropping())"
    >
      <ion-icon [icon]="icons.cropSharp" aria-hidden="true" />Crop
    </button>
    <button class="key" data-testid="edit-rotate" [class.set]="now.rotation" (click)="changed.emit(turn(now))">
      <ion-icon [icon]="icons.refreshSharp" aria-hidden="true" />Rotate
    </button>
    <button
      class="key"
      data-testid="edit-flip-h"
      aria-label="Flip horizontally"
      [attr.aria-pressed]="now.flipH"
      (click)="changed.emit({ flipH: !now.flipH })"
    >
      <ion-icon [icon]="icons.swapHorizontalSharp" aria-hidden="true" />Flip
    </button>
    <button
      class="key"
      data-testid="edit-flip-v"
      aria-label="Flip vertically"
      [attr.aria-pressed]="now.flipV"
      (click)="changed.emit({ flipV: !now.flipV })"
    >
      <ion-icon [icon]="icons.swapVerticalSharp" aria-hidden="true" />Flip
    </button>
    <button
      class="key"
      data-testid="edit-reverse"
      [attr.aria-pressed]="now.reverse"
      (click)="changed.emit({ reverse: !now.reverse })"
    >
      <ion-icon [icon]="icons.playBackSharp" aria-hidden="true" />Reverse
    </button>
  `,
  styles: `
    :host {
      --key-width: 3.5rem;
    }
    .key {
      flex-direction: column;
      gap: 2px;
      padding: 6px 0 8px;
      font-size: 0.875rem;
    }
    .set:not([aria-pressed='true']) {
      --lip: var(--signal);
    }
  `,
})
export class EditKeys {
  readonly edits = input.required<Edits>();
  readonly cropping = model.required<boolean>();
  readonly changed = output<Partial<Edits>>();
  protected readonly turn = turnClockwise;
  protected readonly icons = { cropSharp, playBackSharp, refreshSharp, swapHorizontalSharp, swapVerticalSharp };
}
