/** What earlier attempts at a size limit have taught. */
export interface Fitting {
  /** How much of its share the picture asks the encoder for. */
  readonly scale: number;
  /** How many sizes below, or above, the one that its bitrate suggests the picture is made. */
  readonly stepsDown: number;
  /** At this size, the latest attempt that came out too large, and the latest that came out too small. */
  readonly over: { readonly scale: number; readonly sizeBytes: number } | null;
  readonly underScale: number | null;
  readonly wasOver: boolean;
  /** How many attempts were made although an earlier one had fitted. */
  readonly refinements: number;
}

const NEW_SIZE = { scale: 1, over: null, underScale: null };
export const FIRST_FITTING: Fitting = { ...NEW_SIZE, stepsDown: 0, wasOver: false, refinements: 0 };

/** Encoders miss their bitrate by a few hundredths. */
export const AIM = 0.93;
/** An output that needed shrinking should use at least this much of its limit. */
const LEAST_SHARE = 0.82;
/** A picture can be too simple to use its bits, so being small is retried only this often. */
const MOST_REFINEMENTS = 3;

/** How to try again after an attempt came to `sizeBytes`. Null when it will do. */
export function nextFitting(fitting: Fitting, sizeBytes: number, soundBytes: number, maxBytes: number): Fitting | null {
  const correction = Math.max(1, maxBytes * AIM - soundBytes) / Math.max(1, sizeBytes - soundBytes);
  if (sizeBytes > maxBytes) return smaller(fitting, sizeBytes, correction);
  return sizeBytes >= maxBytes * LEAST_SHARE || fitting.refinements >= MOST_REFINEMENTS
    ? null
    : larger(fitting, correction);
}

/** Far from what it was asked for, an encoder is at the end of its range, and only another size helps. */
const spentOf = ({ scale }: Fitting, correction: number) => 1 / correction / scale;

function smaller(fitting: Fitting, sizeBytes: number, correction: number): Fitting {
  const { scale, stepsDown, over, underScale, refinements } = fitting;
  const next = { ...fitting, over: { scale, sizeBytes }, wasOver: true };
  if (underScale !== null) {
    const isLast = refinements >= MOST_REFINEMENTS;
    return {
      ...next,
      scale: isLast ? underScale : (underScale + scale) / 2,
      underScale: isLast ? null : underScale,
      refinements: refinements + 1,
    };
  }
  const spent = spentOf(fitting, correction);
  const isStuck = over !== null && sizeBytes > over.sizeBytes * 0.97;
  if (spent <= 1.35 && !isStuck) return { ...next, scale: scale * correction };
  const steps = Math.max(1, Math.ceil(Math.log(spent) / Math.log(2.5)));
  // A little less is asked for too, in case the size was not to blame.
  return { ...next, ...NEW_SIZE, scale: Math.min(1, scale) * Math.max(correction, AIM), stepsDown: stepsDown + steps };
}

function larger(fitting: Fitting, correction: number): Fitting {
  const { scale, stepsDown, over, wasOver } = fitting;
  const next = { ...fitting, underScale: scale, refinements: fitting.refinements + 1 };
  if (over) return { ...next, scale: (scale + over.scale) / 2 };
  if (!wasOver && spentOf(fitting, correction) < 0.6)
    return { ...next, ...NEW_SIZE, scale: scale * 1.5, stepsDown: stepsDown - 1 };
  return { ...next, scale: scale * Math.min(2, correction) };
}
