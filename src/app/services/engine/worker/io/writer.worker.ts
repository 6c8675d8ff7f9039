import { expose, transfer } from 'comlink';
import { DiskFile, openDiskFile } from '../../../files/worker/disk-file';
import { transferFailures } from '../../failure-transfer';
import type { WriterApi } from './write-aside';

let file: DiskFile | undefined;

const api: WriterApi = {
  async open(path) {
    file = await openDiskFile(path, { lasting: true });
  },
  write(chunk) {
    file?.write(chunk);

    return transfer(chunk.data.buffer, [chunk.data.buffer]);
  },
  close: () => file?.close(),
};

transferFailures();
expose(api);
