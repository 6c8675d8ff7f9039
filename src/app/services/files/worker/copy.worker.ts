import { expose } from 'comlink';
import { transferFailures } from '../../engine/failure-transfer';
import { readBytes } from '../byte-source';
import { CopyApi } from '../copy-api';
import { writeFile } from './disk-file';

const BLOCK_BYTES = 4 * 2 ** 20;

const api: CopyApi = {
  async copy(source, path, beforeBlock) {
    await writeFile(path, async (write) => {
      for (let position = 0; position < source.size; position += BLOCK_BYTES) {
        await beforeBlock(position);
        write({ position, data: await readBytes(source, position, position + BLOCK_BYTES) });
      }
    });
  },
};

transferFailures();
expose(api);
