import pLimit from 'p-limit';
import { planeBytes, Size } from '../../../../shared/geometry/rect';
import { REVERSE_DISK_BYTES } from '../../../../shared/planning/plan-picture-encoding';
import { EvenSampling } from '../../../../shared/time/sampling';
import { removeAt } from '../../../files/opfs';
import { openDiskFile } from '../../../files/worker/disk-file';
import { freeBytes } from '../../../files/worker/free-bytes';
import { backwards } from './backwards';
import { Planes } from './planes';

/** One lane decodes while the other encodes. That keeps the cores as busy, and saves a decoder's 100 MB. */
const oneDecoder = pLimit(1);

/**
 * The frames of a reversed sampling, each good until the next is asked for. They wait in a file at `path`: each run is
 * decoded from a key frame, and runs short enough for memory would have most frames decoded two or three times.
 */
export async function* planesBackwards(
  sampling: EvenSampling,
  size: Size,
  path: string,
  forwards: (run: EvenSampling) => AsyncIterable<Planes>,
): AsyncGenerator<Planes> {
  const file = await openDiskFile(path);
  const store = async (run: EvenSampling) => {
    const frames = [];
    let position = 0;
    for await (const { data, width, height } of forwards(run)) {
      file.write({ data, position });
      frames.push({ width, height, position });
      position += data.length;
    }
    return frames;
  };
  async function* stored(run: EvenSampling) {
    yield* await oneDecoder(store, run);
  }

  let data = new Uint8Array();
  try {
    for await (const { position, ...frame } of backwards(sampling, REVERSE_DISK_BYTES / planeBytes(size), stored)) {
      if (data.length !== planeBytes(frame)) data = new Uint8Array(planeBytes(frame));
      file.read({ data, position });
      yield { ...frame, data };
    }
  } finally {
    freeBytes(data);
    file.close();
    await removeAt(path);
  }
}
