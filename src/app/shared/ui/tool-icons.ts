import { musicalNotesSharp } from 'ionicons/icons';
import { ToolId } from '../model/tools';

export const TOOL_ICONS: Record<ToolId, string> = { extractAudio: musicalNotesSharp };
