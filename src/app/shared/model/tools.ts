export interface Tool {
  readonly title: string;
  readonly purpose: string;
  /** The last part of its route, and of its tile's test id. */
  readonly slug: string;
  /** Whether it also takes files that have no picture. */
  readonly takesAudioFiles: boolean;
  /** One file; one, or several for a job each; or the clips of a merge. */
  readonly takes: 'one' | 'batch' | 'clips';
}

const VIDEO_TOOL = { takesAudioFiles: false, takes: 'one' } as const;

export const TOOLS = {
  extractAudio: {
    title: 'Extract Audio',
    purpose: 'MP3, M4A, WAV and more',
    slug: 'extract-audio',
    takesAudioFiles: true,
    takes: 'batch',
  },
  convert: { ...VIDEO_TOOL, title: 'Convert', purpose: 'To MP4 or ten other types', slug: 'convert', takes: 'batch' },
  gif: { ...VIDEO_TOOL, title: 'Make GIF', purpose: 'A loop of up to 15 seconds', slug: 'gif' },
  edit: { ...VIDEO_TOOL, title: 'Edit', purpose: 'Trim, crop, turn, speed, reverse', slug: 'edit' },
  merge: { ...VIDEO_TOOL, title: 'Merge', purpose: 'Join up to 20 clips into one', slug: 'merge', takes: 'clips' },
  mute: { ...VIDEO_TOOL, title: 'Quick Mute', purpose: 'Silence or strip the sound', slug: 'mute', takes: 'batch' },
} as const satisfies Record<string, Tool>;

export type ToolId = keyof typeof TOOLS;
export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];
