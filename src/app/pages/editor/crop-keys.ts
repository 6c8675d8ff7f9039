import { Component, input, model, output } from '@angular/core';
import { IonIcon } from '@ionic/angular';
import {
  arrowBackSharp,
  arrowDownSharp,
  arrowForwardSharp,
  arrowUpSharp,
  contractSharp,
  expandSharp,
} from 'ionicons/icons';
import { CROP_SHAPES, CropShape, moveCrop, scaleCrop, shapeCrop } from '../../shared/editing/crop';
import { Rect, Size, WHOLE } from '../../shared/geometry/rect';

const NUDGE = 0.02;
const ZOOM = 1.08;

/** The crop's shape, and keys that do what dragging and pinching do. */
@Component({
  selector: 'app-crop-keys',
  imports: [IonIcon],
  host: { class: 'group', role: 'group', 'aria-label': 'Crop' },
  template: `
    <div class="keys">
      @for (name of shapes; track name) {
        <button
          class="key"
          [attr.data-testid]="'crop-' + name"
          [attr.aria-pressed]="name === shape()"
          (click)="choose(name)"
        >
          {{ name }}
        </button>
      }
      <button class="key" data-testid="crop-reset" (click)="reset()">Reset</button>
    </div>
    <div class="keys">
      @for (nudge of nudges; track nudge.label) {
        <button class="key" [attr.aria-label]="nudge.label" (click)="changed.emit(nudge.apply(rect()))">
          <ion-icon [icon]="nudge.icon" aria-hidden="true" />
        </button>
      }
    </div>
  `,
  styles: ':host { --key-width: 2.8rem; } .key { padding-inline: 0; }',
})
export class CropKeys {
  readonly rect = input.required<Rect>();
  readonly picture = input.required<Size>();
  readonly shape = model.required<CropShape>();
  readonly changed = output<Rect>();

  protected readonly shapes = Object.keys(CROP_SHAPES) as CropShape[];
  protected readonly nudges = [
    { label: 'Move left', icon: arrowBackSharp, apply: (rect: Rect) => moveCrop(rect, -NUDGE, 0) },
    { label: 'Move right', icon: arrowForwardSharp, apply: (rect: Rect) => moveCrop(rect, NUDGE, 0) },
    { label: 'Move up', icon: arrowUpSharp, apply: (rect: Rect) => moveCrop(rect, 0, -NUDGE) },
    { label: 'Move down', icon: arrowDownSharp, apply: (rect: Rect) => moveCrop(rect, 0, NUDGE) },
    { label: 'Smaller', icon: contractSharp, apply: (rect: Rect) => scaleCrop(rect, 1 / ZOOM) },
    { label: 'Larger', icon: expandSharp, apply: (rect: Rect) => scaleCrop(rect, ZOOM) },
  ];

  protected choose(shape: CropShape): void {
    const aspect = CROP_SHAPES[shape];
    if (aspect) this.changed.emit(shapeCrop(this.rect(), aspect, this.picture()));
    this.shape.set(shape);
  }

  protected reset(): void {
    this.changed.emit(WHOLE);
    this.shape.set('free');
  }
}
