import { pixelsOf, Size } from '../../../../shared/geometry/rect';
import { freeBytes } from '../../../files/worker/free-bytes';

const AS_RGBA = { format: 'RGBA' } as const;

/** Makes small pictures of a decoder's frames. */
export class FrameScaler implements Disposable {
  private rgba = new Uint8Array();

  constructor(private readonly size: Size) {}

  /**
   * Chromium keeps a full-size copy of each frame of a software decoder that it draws, some 200 MB in all, so those are
   * converted here. A hardware decoder's frames are not I420, and stay on the GPU.
   */
  async scale(frame: VideoFrame): Promise<ImageBitmap> {
    const scaling = { resizeWidth: this.size.width, resizeHeight: this.size.height, resizeQuality: 'low' } as const;
    const shown = frame.visibleRect;
    // Safari ignores the format that is asked for.
    if (frame.format !== 'I420' || !shown || frame.allocationSize(AS_RGBA) !== 4 * pixelsOf(shown))
      return createImageBitmap(frame, scaling);

    if (this.rgba.length !== 4 * pixelsOf(shown)) this.rgba = new Uint8Array(4 * pixelsOf(shown));
    await frame.copyTo(this.rgba, AS_RGBA);
    return createImageBitmap(new ImageData(new Uint8ClampedArray(this.rgba.buffer), shown.width), scaling);
  }

  [Symbol.dispose](): void {
    freeBytes(this.rgba);
  }
}
