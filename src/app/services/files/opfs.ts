/** Paths in the origin private file system. Threads pass paths, since Safari can't pass handles. */

export async function folderAt(path: string): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, { create: true });
  return folder;
}

export function splitPath(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, slash + 1), path.slice(slash + 1)];
}

export async function fileHandleAt(path: string, options?: { create: true }): Promise<FileSystemFileHandle> {
  const [folder, name] = splitPath(path);
  return (await folderAt(folder)).getFileHandle(name, options);
}

export const fileAt = async (path: string): Promise<File> => (await fileHandleAt(path)).getFile();

export async function namesIn(path: string): Promise<string[]> {
  const names = [];
  for await (const name of (await folderAt(path)).keys()) names.push(name);
  return names;
}

/** In every browser that we support, but not yet in TypeScript's library. */
interface MovableHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export async function moveFile(from: string, to: string): Promise<void> {
  const [folder, name] = splitPath(to);
  await ((await fileHandleAt(from)) as MovableHandle).move(await folderAt(folder), name);
}

const isMissing = (error: unknown): boolean => error instanceof DOMException && error.name === 'NotFoundError';

/** Removes a file or a whole folder. One that isn't there counts as removed. */
export async function removeAt(path: string): Promise<void> {
  const [folder, name] = splitPath(path);
  try {
    await (await folderAt(folder)).removeEntry(name, { recursive: true });
  } catch (error) {
    if (!isMissing(error)) throw error;
  }
}
