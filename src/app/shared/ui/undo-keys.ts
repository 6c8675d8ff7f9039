import { Component, input, Signal } from '@angular/core';
import { IonButton, IonIcon } from '@ionic/angular';
import { arrowRedoSharp, arrowUndoSharp } from 'ionicons/icons';

export interface Undoable {
  readonly canUndo: Signal<boolean>;
  readonly canRedo: Signal<boolean>;
  undo(): void;
  redo(): void;
}

@Component({
  selector: 'app-undo-keys',
  imports: [IonButton, IonIcon],
  template: `
    <ion-button fill="clear" data-testid="undo" aria-label="Undo" [disabled]="!of().canUndo()" (click)="of().undo()">
      <ion-icon slot="icon-only" [icon]="icons.arrowUndoSharp" aria-hidden="true" />
    </ion-button>
    <ion-button fill="clear" data-testid="redo" aria-label="Redo" [disabled]="!of().canRedo()" (click)="of().redo()">
      <ion-icon slot="icon-only" [icon]="icons.arrowRedoSharp" aria-hidden="true" />
    </ion-button>
  `,
  styles: ':host { display: flex; }',
})
export class UndoKeys {
  readonly of = input.required<Undoable>();
  protected readonly icons = { arrowRedoSharp, arrowUndoSharp };
}
