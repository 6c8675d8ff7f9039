const { port1: nowhere, port2 } = new MessageChannel();
port2.close();

/**
 * Gives a buffer's memory back now, by sending it to a port that is closed; every view of it becomes empty.
 * Left to the collector, each worker piles up hundreds of MB of spent blocks. `transfer(0)` is no use here:
 * Chromium keeps its own hold on a buffer that came from a file or a message.
 */
export function freeBytes(bytes: Uint8Array<ArrayBuffer>): void {
  if (bytes.length > 0) nowhere.postMessage(null, [bytes.buffer]);
}
