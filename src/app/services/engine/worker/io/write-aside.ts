import { transfer, wrap } from 'comlink';
import { fileAt } from '../../../files/opfs';
import { Chunk } from '../../../files/worker/disk-file';
import { PacketTarget } from './packet-target';

export interface WriterApi {
  open(path: string): Promise<void>;
  write(chunk: Chunk): ArrayBuffer;
  close(): void;
}

/** Makes a new file from what `fill` muxes, writing it on another thread: a large copy spends as long on that as on the rest. */
export async function writeAside(path: string, fill: (target: PacketTarget) => Promise<void>): Promise<File> {
  const worker = new Worker(new URL('writer.worker.js', location.href), { type: 'module' });
  const writer = wrap<WriterApi>(worker);
  try {
    await writer.open(path);
    await fill(new PacketTarget((chunk) => writer.write(transfer(chunk, [chunk.data.buffer]))));
    await writer.close();
  } finally {
    worker.terminate();
  }
  return fileAt(path);
}
