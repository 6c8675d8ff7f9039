import { Component, input } from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonRange } from '@ionic/angular';
import { BITRATES_KBPS, SPEECH_KBPS } from '../../shared/formats/audio-formats';

/** The bitrates, beside the Speech key that takes their place. */
@Component({
  selector: 'app-bitrate-picker',
  imports: [IonRange, ReactiveFormsModule],
  template: `
    <h3 class="label">Bitrate, kbps</h3>
    <div class="row">
      <label class="key" data-testid="speech">
        <input class="hidden-input" type="checkbox" [formControl]="speech()" />
        Speech <small>{{ speechKbps }}, mono</small>
      </label>
      <div class="grow" [class.unused]="speech().value">
        <ion-range
          aria-label="Bitrate"
          data-testid="bitrate"
          [min]="128"
          [max]="320"
          [step]="64"
          [snaps]="true"
          [formControl]="kbps()"
          (ionChange)="speech().setValue(false)"
          (ionKnobMoveStart)="speech().setValue(false)"
        />
        <div class="marks counter" aria-hidden="true">
          @for (mark of bitrates; track mark) {
            <span [class.soft]="mark !== kbps().value || speech().value">{{ mark }}</span>
          }
        </div>
      </div>
    </div>
  `,
  styles: `
    .row {
      gap: 16px;
    }
    .key {
      position: relative;
      flex-direction: column;
      gap: 0;
      margin-top: 8px;
      padding: 5px 12px 7px;
    }
    small {
      font: 400 0.8rem var(--text-face);
      letter-spacing: 0;
      text-transform: none;
    }
    .marks {
      display: flex;
      justify-content: space-between;
      margin-top: -6px;
    }
    .unused ion-range {
      --bar-background-active: var(--edge);
      --knob-background: var(--edge);
    }
  `,
})
export class BitratePicker {
  readonly kbps = input.required<FormControl<number>>();
  readonly speech = input.required<FormControl<boolean>>();
  protected readonly bitrates = BITRATES_KBPS;
  protected readonly speechKbps = SPEECH_KBPS;
}
