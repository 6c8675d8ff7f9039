import { LIMITS } from './limits';

/** Trouble that the app expects, as data that can cross threads and be stored. */
export type Failure =
  | { readonly code: 'unreadable'; readonly cause: 'empty' | 'not-media' | 'damaged' | 'encrypted' }
  | { readonly code: 'limit'; readonly limit: keyof typeof LIMITS }
  | { readonly code: 'no-audio' }
  | { readonly code: 'no-picture' }
  | { readonly code: 'no-decoder'; readonly track: 'picture' | 'sound'; readonly codec: string }
  | { readonly code: 'empty-range' }
  | { readonly code: 'no-space'; readonly neededBytes?: number }
  | { readonly code: 'too-small'; readonly smallestBytes: number }
  | { readonly code: 'source-gone' }
  | { readonly code: 'interrupted' }
  | { readonly code: 'stalled' }
  | { readonly code: 'not-saved' }
  | { readonly code: 'denied'; readonly access: 'read' | 'add' }
  | { readonly code: 'device'; readonly detail: string }
  | { readonly code: 'wrong-output'; readonly detail: string }
  | { readonly code: 'engine'; readonly detail: string };

export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(JSON.stringify(failure));
  }
}

/** The failure behind anything thrown. ffmpeg.wasm passes the browser's errors on as text. */
export function failureOf(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  const detail = String(error);
  if (/^QuotaExceededError/.test(detail)) return { code: 'no-space' };
  if (/^(NotReadableError|NotFoundError)/.test(detail)) return { code: 'source-gone' };
  return { code: 'engine', detail };
}
