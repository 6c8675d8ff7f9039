import { Component, computed, effect, ElementRef, input, viewChild } from '@angular/core';
import { drawPicture } from '../geometry/draw-picture';
import { Geometry } from '../geometry/geometry';
import { shrinkTo } from '../geometry/rect';

export interface ShownPicture {
  /** Null until a frame is decoded. */
  readonly image: ImageBitmap | null;
  readonly geometry: Geometry;
}

const LONG_SIDE = 960;

/** A frame as it will be exported, as large as fits. What is put inside it lies exactly over the picture. */
@Component({
  selector: 'app-picture-view',
  template: `
    <div [style.--aspect]="aspect()">
      <canvas
        #canvas
        data-testid="picture"
        role="img"
        aria-label="Preview"
        [attr.aria-busy]="!picture()?.image"
      ></canvas>
      <ng-content />
    </div>
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      container-type: size;
    }
    div {
      position: absolute;
      inset: 0;
      width: min(100cqw, 100cqh * var(--aspect));
      aspect-ratio: var(--aspect);
      margin: auto;
    }
    canvas {
      position: absolute;
      width: 100%;
      height: 100%;
      background: black;
    }
  `,
})
export class PictureView {
  readonly picture = input.required<ShownPicture | null>();
  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');
  protected readonly aspect = computed(() => {
    const { width = 16, height = 9 } = this.picture()?.geometry.output ?? {};
    return width / height;
  });

  constructor() {
    effect(() => {
      const picture = this.picture();
      const canvas = this.canvas().nativeElement;
      const context = canvas.getContext('2d', { alpha: false });
      // A frame that has been closed has no width.
      if (!picture?.image?.width || !context) return;
      const { width, height } = shrinkTo(picture.geometry.output, LONG_SIDE);
      if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
      drawPicture(context, picture.image, picture.image, picture.geometry);
    });
  }
}
