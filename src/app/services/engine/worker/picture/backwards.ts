import { EvenSampling, split } from '../../../../shared/time/sampling';

/** The frames of a reversed sampling in bounded memory: runs of `mostHeld`, each decoded forwards and then turned round. */
export async function* backwards<T>(
  sampling: EvenSampling,
  mostHeld: number,
  forwards: (run: EvenSampling) => AsyncIterable<T>,
): AsyncGenerator<T> {
  for (const run of split(sampling, mostHeld)) {
    const held: T[] = [];
    for await (const frame of forwards(run)) held.push(frame);
    for (let frame = held.pop(); frame !== undefined; frame = held.pop()) yield frame;
  }
}
