/**
 * Marks a source or a job as in use, for every tab of the app. The browser drops a tab's marks when it dies,
 * which is how abandoned work is told from live work.
 */

export type Release = () => void;

export function markInUse(id: string): Promise<Release> {
  return new Promise((marked) => void navigator.locks.request(id, { mode: 'shared' }, () => new Promise<void>(marked)));
}

export async function markAllInUse(ids: readonly string[]): Promise<Release> {
  const releases = await Promise.all(ids.map(markInUse));
  return () => releases.forEach((release) => release());
}

/** Runs `action` only if nothing uses `id`, and keeps others from starting to until it ends. */
export async function ifUnused(id: string, action: () => Promise<void>): Promise<void> {
  await navigator.locks.request(id, { ifAvailable: true }, (lock) => (lock ? action() : undefined));
}

export async function whileInUse<T>(id: string, action: () => Promise<T>): Promise<T> {
  return navigator.locks.request(id, { mode: 'shared' }, action);
}

/** As `ifUnused`, but waits for that. */
export async function whenUnused<T>(id: string, action: () => Promise<T>): Promise<T> {
  return navigator.locks.request(id, action);
}
