import { CommunityDevice } from '@capacitor-community/device';
import { FailureError } from '../../../shared/model/failure';

export async function freeDiskBytes(): Promise<number> {
  return (await CommunityDevice.getInfo()).realDiskFree ?? Infinity;
}

export async function requireDiskSpace(neededBytes: number): Promise<void> {
  if (neededBytes > (await freeDiskBytes())) throw new FailureError({ code: 'no-space', neededBytes });
}
