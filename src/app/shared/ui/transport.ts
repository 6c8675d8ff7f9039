import { Component, computed, input, output } from '@angular/core';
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
    @if (compact()) {
      <ng-content select="app-scrub-area" />
    }
    <span class="counter" [class.grow]="!compact()">
      <span data-testid="position">{{ timecode(positionUs(), precision()) }}</span>
      <span class="soft"> / {{ timecode(durationUs(), precision()) }}</span>
    </span>
    <ng-content />
  `,
})
export class Transport {
  readonly playing = input.required<boolean>();
  readonly positionUs = input.required<number>();
  readonly durationUs = input.required<number>();
  /** Whole seconds, to leave room for a bar to seek on. */
  readonly compact = input(false);
  readonly toggled = output();
  protected readonly precision = computed(() => (this.compact() ? 'seconds' : 'milliseconds'));
  protected readonly icons = { pauseSharp, playSharp };
  protected readonly timecode = formatTimecode;
}
