import { expose } from 'comlink';
import { transferFailures } from '../../engine/failure-transfer';
import { readBytes } from '../byte-source';
import { CopyApi } from '../copy-api';
import { writeFile } from './disk-file';
import { freeBytes } from './free-bytes';

const BLOCK_BYTES = 4 * 2 ** 20;

const api: CopyApi = {
  async copy(source, path, beforeBlock) {
    await writeFile(path, async (write) => {
      for (let position = 0; position < source.size; position += BLOCK_BYTES) {
        await beforeBlock(position);
        const data = await readBytes(source, position, position + BLOCK_BYTES);
        write({ position, data });
        freeBytes(data);
      }
    });
  },
};

transferFailures();
expose(api);
