import { Component, input, output } from '@angular/core';
import { IonIcon } from '@ionic/angular';
import { pauseSharp, playSharp } from 'ionicons/icons';
import { formatTimecode } from '../time/timecode';

/** The play key and the counter, with room for more keys. */
@Component({
  selector: 'app-transport',
  imports: [IonIcon],
  host: { class: 'row' },
  template: `
    <button class="key" data-testid="play" [attr.aria-label]="playing() ? 'Pause' : 'Play'" (click)="toggled.emit()">
      <ion-icon [icon]="playing() ? icons.pauseSharp : icons.playSharp" aria-hidden="true" />
    </button>
    <span class="counter grow">
      <span data-testid="position">{{ timecode(positionUs(), 'milliseconds') }}</span>
      <span class="soft"> / {{ timecode(durationUs(), 'milliseconds') }}</span>
    </span>
    <ng-content />
  `,
})
export class Transport {
  readonly playing = input.required<boolean>();
  readonly positionUs = input.required<number>();
  readonly durationUs = input.required<number>();
  readonly toggled = output();
  protected readonly icons = { pauseSharp, playSharp };
  protected readonly timecode = formatTimecode;
}
