import { expose } from 'comlink';
import { transferFailures } from '../../engine/failure-transfer';
import { readBytes, unreadable } from '../byte-source';
import { CopyApi } from '../copy-api';
import { settleFile, writeFile } from './disk-file';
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
    await settleFile(path);
  },

  async stream(source, path, onProgress) {
    const response = await fetch(source.url).catch(() => null);
    if (!response?.ok || !response.body) throw unreadable();
    const reader = response.body.getReader({ mode: 'byob' });
    const file = await writeFile(path, async (write) => {
      for (let position = 0, buffer = new ArrayBuffer(BLOCK_BYTES); ;) {
        const { done, value: data } = await reader.read(new Uint8Array(buffer));
        if (done) return;
        write({ position, data });
        if ((position % BLOCK_BYTES) + data.length >= BLOCK_BYTES) onProgress(position);
        position += data.length;
        buffer = data.buffer;
      }
    });
    if (file.size < source.size) throw unreadable();
  },
};

transferFailures();
expose(api);
