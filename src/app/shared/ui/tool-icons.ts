import {
  cutSharp,
  gitMergeSharp,
  infiniteSharp,
  musicalNotesSharp,
  swapHorizontalSharp,
  volumeMuteSharp,
} from 'ionicons/icons';
import { ToolId } from '../model/tools';

export const TOOL_ICONS: Record<ToolId, string> = {
  extractAudio: musicalNotesSharp,
  convert: swapHorizontalSharp,
  gif: infiniteSharp,
  edit: cutSharp,
  merge: gitMergeSharp,
  mute: volumeMuteSharp,
};
