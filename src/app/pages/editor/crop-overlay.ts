import { Component, ElementRef, inject, input, output } from '@angular/core';
import { Corner, moveCrop, resizeCrop, scaleCrop } from '../../shared/editing/crop';
import { Rect } from '../../shared/geometry/rect';

interface Point {
  readonly x: number;
  readonly y: number;
}

/** How near to a corner a touch takes hold of it, in pixels. */
const GRIP = 26;
const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

/** The crop rectangle over the picture: drag it, drag a corner, or pinch. */
@Component({
  selector: 'app-crop-overlay',
  host: {
    'data-testid': 'crop-area',
    '(pointerdown)': 'press($event)',
    '(pointermove)': 'drag($event)',
    '(pointerup)': 'lift($event)',
    '(pointercancel)': 'lift($event)',
  },
  template: `
    @let r = rect();
    <span><b [style.inset]="inset(r)"></b></span>
    <div data-testid="crop-rect" [style.inset]="inset(r)"><i></i><i></i><i></i><i></i></div>
  `,
  styleUrl: './crop-overlay.css',
})
export class CropOverlay {
  private readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  readonly rect = input.required<Rect>();
  readonly keepsShape = input.required<boolean>();
  readonly changed = output<Rect>();
  readonly released = output();

  private readonly fingers = new Map<number, Point>();
  /** How things stood when the number of fingers last changed. */
  private hold: { rect: Rect; points: Point[]; corner: Corner | undefined } | null = null;

  protected inset({ x, y, width, height }: Rect): string {
    return [y, 1 - x - width, 1 - y - height, x].map((share) => `${share * 100}%`).join(' ');
  }

  protected press(event: PointerEvent): void {
    this.element.setPointerCapture(event.pointerId);
    this.fingers.set(event.pointerId, { x: event.clientX, y: event.clientY });
    this.takeHold();
  }

  protected drag(event: PointerEvent): void {
    if (!this.fingers.has(event.pointerId) || !this.hold) return;
    this.fingers.set(event.pointerId, { x: event.clientX, y: event.clientY });
    const { rect, corner } = this.hold;
    const [[from, otherFrom], [to, otherTo]] = [this.hold.points, [...this.fingers.values()]];
    if (!from || !to) return;
    if (otherFrom && otherTo)
      return this.changed.emit(scaleCrop(rect, distance(to, otherTo) / Math.max(1, distance(from, otherFrom))));
    const { width, height } = this.element.getBoundingClientRect();
    const [dx, dy] = [(to.x - from.x) / width, (to.y - from.y) / height];
    this.changed.emit(corner ? resizeCrop(rect, corner, dx, dy, this.keepsShape()) : moveCrop(rect, dx, dy));
  }

  protected lift(event: PointerEvent): void {
    this.fingers.delete(event.pointerId);
    if (this.fingers.size > 0) this.takeHold();
    else this.released.emit();
  }

  private takeHold(): void {
    const [rect, points, box] = [this.rect(), [...this.fingers.values()], this.element.getBoundingClientRect()];
    const reach = ({ right, bottom }: Corner) =>
      distance(points[0] ?? box, {
        x: box.x + (rect.x + (right ? rect.width : 0)) * box.width,
        y: box.y + (rect.y + (bottom ? rect.height : 0)) * box.height,
      });
    const corners = [true, false].flatMap((right) => [true, false].map((bottom) => ({ right, bottom })));
    const [corner] = corners.filter((c) => reach(c) <= GRIP).sort((a, b) => reach(a) - reach(b));
    this.hold = { rect, points, corner };
  }
}
