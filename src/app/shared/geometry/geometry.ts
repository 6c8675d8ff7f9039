import { Edits, Fit, NO_EDITS } from '../model/composition';
import { VideoTrack } from '../model/media-info';
import { valueOf } from '../time/rational';
import { compose, invert, Orientation, toRotation } from './orientation';
import { orientRect, orientSize, Rect, Size, WHOLE } from './rect';

/**
 * How a stored frame becomes an output frame: cut out `crop`, lay it down as `orientation`, scale it into `place`,
 * and leave the rest of `output` black. The preview and both engines only translate this.
 */
export interface Geometry {
  readonly stored: Size;
  readonly crop: Rect;
  readonly orientation: Orientation;
  readonly place: Rect;
  readonly output: Size;
}

export type Framing =
  /** The picture's own size, or less. */
  { readonly shortSideAtMost: number } | { readonly width: number } | { readonly size: Size; readonly fit: Fit };

export const OWN_SIZE: Framing = { shortSideAtMost: Infinity };

type Picture = Pick<VideoTrack, 'width' | 'height' | 'pixelAspect' | 'orientation'>;
type Shaping = Pick<Edits, 'crop' | 'rotation' | 'flipH' | 'flipV'>;

/** Colour is stored for pairs of pixels, so cuts and sizes are even. The margin keeps 0.1 × 1000 from being 99.99. */
const evenBelow = (value: number) => 2 * Math.floor(value / 2 + 1e-6);
const evenSide = (value: number) => Math.max(2, evenBelow(value));
const nearestEvenSide = (value: number) => evenSide(value + 1);

/** The user's turn, and then their flips. A vertical flip is a half turn and a horizontal flip. */
export const editOrientation = ({ rotation, flipH, flipV }: Shaping): Orientation => ({
  rotation: toRotation(rotation + (flipV ? 180 : 0)),
  mirrored: flipH !== flipV,
});

/** In square pixels. A shape within a hundredth of square isn't worth resampling for. */
function shownSize(part: Size, picture: Picture, orientation: Orientation): Size {
  const aspect = valueOf(picture.pixelAspect);
  return orientSize(
    { width: part.width * (Math.abs(aspect - 1) < 0.01 ? 1 : aspect), height: part.height },
    orientation,
  );
}

/** The size at which a player shows the picture. */
export const displaySize = (picture: Picture): Size => shownSize(picture, picture, picture.orientation);

export function geometryOf(picture: Picture, edits: Shaping = NO_EDITS, framing: Framing = OWN_SIZE): Geometry {
  const stored = { width: picture.width, height: picture.height };
  const orientation = compose(picture.orientation, editOrientation(edits));
  const fraction = orientRect(edits.crop ?? WHOLE, invert(picture.orientation));
  const crop = partOf({ x: 0, y: 0, ...stored }, fraction);
  const shown = shownSize(crop, picture, orientation);
  const filling = (output: Size, part = crop) => ({
    stored,
    crop: part,
    orientation,
    output,
    place: { x: 0, y: 0, ...output },
  });

  if ('width' in framing) {
    return filling({ width: framing.width, height: nearestEvenSide((framing.width * shown.height) / shown.width) });
  }
  if ('shortSideAtMost' in framing) {
    const scale = Math.min(1, framing.shortSideAtMost / Math.min(shown.width, shown.height));
    return filling({ width: evenSide(shown.width * scale), height: evenSide(shown.height * scale) });
  }

  const { size } = framing;
  const wider = shown.width / shown.height / (size.width / size.height);
  const [across, down] = [Math.min(1, wider), Math.min(1, 1 / wider)];
  if (framing.fit === 'fill') {
    const kept = { x: (1 - down) / 2, y: (1 - across) / 2, width: down, height: across };
    return filling(size, partOf(crop, orientRect(kept, invert(orientation))));
  }
  const [width, height] = [nearestEvenSide(size.width * across), nearestEvenSide(size.height * down)];
  const place = { x: evenBelow((size.width - width) / 2), y: evenBelow((size.height - height) / 2), width, height };
  return { stored, crop, orientation, place, output: size };
}

function partOf(whole: Rect, fraction: Rect): Rect {
  const side = (start: number, length: number, from: number, share: number) => {
    const kept = Math.min(length, evenSide(length * share));
    return [start + Math.max(0, evenBelow(Math.min(length * from, length - kept))), kept] as const;
  };
  const [x, width] = side(whole.x, whole.width, fraction.x, fraction.width);
  const [y, height] = side(whole.y, whole.height, fraction.y, fraction.height);
  return { x, y, width, height };
}
