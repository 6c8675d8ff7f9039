import { transferHandlers } from 'comlink';
import { Failure, FailureError, failureOf } from '../../shared/model/failure';

/** Makes whatever a worker throws arrive as a `FailureError`. Comlink alone would keep only its message. */
export function transferFailures(): void {
  const stock = transferHandlers.get('throw');
  transferHandlers.set('throw', {
    canHandle: (thrown): thrown is unknown => stock?.canHandle(thrown) ?? false,
    serialize: (thrown) => [failureOf((thrown as { value: unknown }).value), []],
    deserialize: (failure) => {
      throw new FailureError(failure as Failure);
    },
  });
}
