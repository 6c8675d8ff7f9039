/** The parts of the Emscripten build that we use; the package ships no types. */
declare module '@ffmpeg/core' {
  type Transfer = (stream: unknown, heap: Int8Array, offset: number, length: number, position: number) => number;

  export interface FileNode {
    usedBytes: number;
    stream_ops: { read: Transfer; write: Transfer };
  }

  export interface Core {
    FS: { writeFile(path: string, data: string): void; lookupPath(path: string): { node: FileNode } };
    exec(...args: string[]): number;
    ffprobe(...args: string[]): number;
    receiveProgress(progress: number, time: bigint): void;
  }

  export default function createCore(options: {
    instantiateWasm(imports: WebAssembly.Imports, done: (instance: WebAssembly.Instance) => void): object;
  }): Promise<Core>;
}
