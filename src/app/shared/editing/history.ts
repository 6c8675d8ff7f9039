export const UNDO_STEPS = 50;

export interface History<T> {
  readonly past: readonly T[];
  readonly present: T;
  readonly future: readonly T[];
}

export const historyOf = <T>(present: T): History<T> => ({ past: [], present, future: [] });

/** States are plain data that is built in one way, so equal ones read the same. */
export const isSameState = <T>(a: T, b: T): boolean => JSON.stringify(a) === JSON.stringify(b);

/** A change that changes nothing is no step. */
export function record<T>(history: History<T>, next: T): History<T> {
  if (isSameState(history.present, next)) return history;
  return { past: [...history.past, history.present].slice(-UNDO_STEPS), present: next, future: [] };
}

export function undo<T>(history: History<T>): History<T> {
  const { past, present, future } = history;
  const earlier = past.at(-1);
  return earlier === undefined ? history : { past: past.slice(0, -1), present: earlier, future: [present, ...future] };
}

export function redo<T>(history: History<T>): History<T> {
  const [later, ...future] = history.future;
  return later === undefined ? history : { past: [...history.past, history.present], present: later, future };
}
