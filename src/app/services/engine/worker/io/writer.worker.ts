import { expose, transfer } from 'comlink';
import { DiskFile, openDiskFile } from '../../../files/worker/disk-file';
import { transferFailures } from '../../failure-transfer';
import type { WriterApi } from './write-aside';

/** Flushing as it goes leaves little to wait for at the end. */
const FLUSH_BYTES = 2 ** 26;

let file: DiskFile | undefined;
let unflushed = 0;

const api: WriterApi = {
  async open(path) {
    file = await openDiskFile(path);
  },
  write(chunk) {
    file?.write(chunk);
    unflushed += chunk.data.length;
    if (unflushed > FLUSH_BYTES) file?.flush();
    unflushed %= FLUSH_BYTES;
    return transfer(chunk.data.buffer, [chunk.data.buffer]);
  },
  close: () => file?.close(),
};

transferFailures();
expose(api);
