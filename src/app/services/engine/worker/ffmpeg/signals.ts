/**
 * One-shot signals that reach a worker while it is busy. A running ffmpeg takes no messages, and phones' web views
 * can't share memory between threads. But any thread can revoke a blob URL, and a worker can see that at once.
 * A signal also fires when the thread that made it ends.
 */

const EMPTY = new Blob();

export const createSignal = (): string => URL.createObjectURL(EMPTY);
export const fireSignal = (signal: string): void => URL.revokeObjectURL(signal);

export function hasFired(signal: string): boolean {
  const request = new XMLHttpRequest();
  request.open('GET', signal, false);
  try {
    request.send();
    return false;
  } catch {
    return true;
  }
}

let sleeper: Int32Array | undefined;

/** Blocks the thread. Shared WebAssembly memory can be made everywhere, though it can't be sent anywhere. */
export function sleep(ms: number): void {
  sleeper ??= new Int32Array(new WebAssembly.Memory({ initial: 1, maximum: 1, shared: true }).buffer);
  Atomics.wait(sleeper, 0, 0, ms);
}
