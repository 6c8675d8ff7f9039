import { Component, ElementRef, inject, input, output } from '@angular/core';
import { clamp } from '../model/clamp';
import { SECOND_US } from '../time/time-range';
import { formatTimecode } from '../time/timecode';

/** Draws a playhead over whatever is put inside it, and moves it by touch or by the arrow keys. */
@Component({
  selector: 'app-scrub-area',
  host: {
    role: 'slider',
    tabindex: '0',
    'aria-label': 'Position',
    'aria-valuemin': '0',
    '[attr.aria-valuemax]': 'durationUs()',
    '[attr.aria-valuenow]': 'positionUs()',
    '[attr.aria-valuetext]': 'timecode(positionUs())',
    '(pointerdown)': 'grab($event)',
    '(pointermove)': 'drag($event)',
    '(keydown.arrowleft)': 'moveTo(positionUs() - stepUs())',
    '(keydown.arrowright)': 'moveTo(positionUs() + stepUs())',
  },
  template: '<ng-content /><i [style.left.%]="(100 * positionUs()) / durationUs()"></i>',
  styles: `
    :host {
      position: relative;
      display: grid;
      grid-template: 100% / 100%;
      height: var(--target);
      cursor: pointer;
      touch-action: pan-y;
    }
    i {
      position: absolute;
      inset-block: var(--playhead-inset, 0);
      width: 2px;
      margin-left: -1px;
      background: var(--window-ink);
    }
  `,
})
export class ScrubArea {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  readonly positionUs = input.required<number>();
  readonly durationUs = input.required<number>();
  readonly stepUs = input(SECOND_US);
  readonly moved = output<number>();
  protected readonly timecode = formatTimecode;

  protected grab(event: PointerEvent): void {
    this.element.setPointerCapture(event.pointerId);
    this.drag(event);
  }

  protected drag(event: PointerEvent): void {
    if (!this.element.hasPointerCapture(event.pointerId)) return;
    const { left, width } = this.element.getBoundingClientRect();
    this.moveTo(((event.clientX - left) / width) * this.durationUs());
  }

  protected moveTo(us: number): void {
    this.moved.emit(Math.round(clamp(us, 0, this.durationUs())));
  }
}
