import { DatePipe } from '@angular/common';
import { Component, input, output } from '@angular/core';
import { IonIcon, IonItem, IonItemOption, IonItemOptions, IonItemSliding } from '@ionic/angular';
import { ellipsisVerticalSharp } from 'ionicons/icons';

/** A row of Projects or Exports: tap to open; swipe, or tap its dots, to delete or rename. */
@Component({
  selector: 'app-library-row',
  imports: [DatePipe, IonIcon, IonItem, IonItemOption, IonItemOptions, IonItemSliding],
  template: `
    <ion-item-sliding #sliding>
      <ion-item lines="full">
        <button class="row open" (click)="opened.emit()">
          <span class="window">
            @if (thumbnail(); as picture) {
              <img [src]="picture" alt="" />
            } @else {
              <ion-icon [icon]="icon()" aria-hidden="true" />
            }
          </span>
          <span class="text grow">
            <span class="file-name">{{ name() }}</span>
            <span class="soft counter">{{ facts() }}</span>
            <span class="soft">{{ date() | date: 'd MMM y, HH:mm' }}</span>
          </span>
        </button>
        <button
          class="more"
          data-testid="more"
          [attr.aria-label]="'Actions for ' + name()"
          (click)="sliding.open('end')"
        >
          <ion-icon [icon]="more" aria-hidden="true" />
        </button>
      </ion-item>
      <ion-item-options>
        @if (renamable()) {
          <ion-item-option data-testid="rename" (click)="sliding.close(); renamed.emit()">Rename</ion-item-option>
        }
        <ion-item-option color="danger" (click)="sliding.close(); deleted.emit()">Delete</ion-item-option>
      </ion-item-options>
    </ion-item-sliding>
  `,
  styles: `
    ion-item {
      --inner-padding-end: 4px;
    }
    button {
      padding: 0;
      outline-offset: -2px;
      background: none;
      color: inherit;
    }
    button:active {
      opacity: 0.6;
    }
    .open {
      flex: 1;
      min-width: 0;
      line-height: 1.3;
      text-align: start;
    }
    .more {
      width: var(--target);
      height: var(--target);
      color: var(--ink-soft);
      font-size: 20px;
    }
    .window {
      flex: none;
      align-items: center;
      justify-content: center;
      width: 64px;
      height: 64px;
      margin: 10px 4px 10px 0;
      padding: 0;
      overflow: hidden;
      color: var(--signal);
      font-size: 26px;
    }
    img {
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
    .text {
      display: grid;
      padding: 8px 0;
      font-size: 0.875rem;
    }
    .file-name {
      font-size: 1rem;
    }
  `,
})
export class LibraryRow {
  readonly name = input.required<string>();
  readonly facts = input.required<string>();
  readonly date = input.required<string>();
  readonly icon = input.required<string>();
  readonly renamable = input(false);
  readonly thumbnail = input<string | null>();
  readonly opened = output();
  readonly renamed = output();
  readonly deleted = output();
  protected readonly more = ellipsisVerticalSharp;
}
