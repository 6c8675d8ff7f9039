import { Component, computed, inject, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular';
import { downloadSharp, imagesSharp, shareSocialSharp, trashSharp } from 'ionicons/icons';
import { PhotoSaver } from '../../services/device/photo-saver';
import { OutputActions } from '../../services/export/output-actions';
import { OutputFile } from '../../shared/model/records';
import { ActionBar } from '../../shared/ui/action-bar';

/** The ways to take an output out of the app, beside any keys put inside. */
@Component({
  selector: 'app-output-keys',
  imports: [ActionBar, IonIcon],
  template: `
    <app-action-bar>
      <div class="keys">
        <button class="key" data-testid="share" (click)="actions.share([file()])">
          <ion-icon [icon]="icons.shareSocialSharp" aria-hidden="true" /> Share
        </button>
        <ng-content />
        <button class="key danger" data-testid="delete" (click)="deleted.emit()">
          <ion-icon [icon]="icons.trashSharp" aria-hidden="true" /> Delete
        </button>
      </div>
      @if (fitsPhotos()) {
        <button class="key" data-testid="save-to-photos" (click)="photos.save(file())">
          <ion-icon [icon]="icons.imagesSharp" aria-hidden="true" />
          {{ file().savedToPhotos ? 'Save to Photos again' : 'Save to Photos' }}
        </button>
      }
      <button class="key main" data-testid="save-to-files" (click)="actions.saveToFiles([file()])">
        <ion-icon [icon]="icons.downloadSharp" aria-hidden="true" /> Save to Files
      </button>
    </app-action-bar>
  `,
  styles: ':host { display: contents; } .keys { --key-width: 6rem; }',
})
export class OutputKeys {
  protected readonly actions = inject(OutputActions);
  protected readonly photos = inject(PhotoSaver);
  readonly file = input.required<OutputFile>();
  readonly deleted = output();
  protected readonly fitsPhotos = computed(() => this.photos.takes(this.file()));
  protected readonly icons = { downloadSharp, imagesSharp, shareSocialSharp, trashSharp };
}
