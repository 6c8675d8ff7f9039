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

export const TOOLS = {
  extractAudio: {
    title: 'Extract Audio',
    purpose: 'MP3, M4A, WAV and more',
    slug: 'extract-audio',
    takesAudioFiles: true,
    takes: 'batch',
  },
} as const satisfies Record<string, Tool>;

export type ToolId = keyof typeof TOOLS;
export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];
