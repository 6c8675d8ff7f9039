/** The parts of the Emscripten build that we use; the package ships no types. */
declare module '@ffmpeg/core' {
  type Transfer = (stream: unknown, heap: Int8Array, offset: number, length: number, position: number) => number;

  export interface FileNode {
    usedBytes: number;
    stream_ops: { read: Transfer; write: Transfer };
  }

  export interface FileSystemType {
    mount(mount: { opts: unknown }): FileNode;
  }

  export interface Core {
    FS: {
      mkdir(path: string): void;
      filesystems: Record<string, FileSystemType> & {
        MEMFS: FileSystemType & { createNode(parent: FileNode, name: string, mode: number, device: 0): FileNode };
      };
    };
    exec(...args: string[]): number;
    ffprobe(...args: string[]): number;
    receiveProgress(progress: number, time: bigint): void;
  }

  export default function createCore(options: {
    instantiateWasm(imports: WebAssembly.Imports, done: (instance: WebAssembly.Instance) => void): object;
  }): Promise<Core>;
}
