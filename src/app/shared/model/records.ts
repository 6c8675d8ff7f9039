import { History } from '../editing/history';
import { AudioFormatId } from '../formats/audio-formats';
import { ContainerId } from '../formats/containers';
import { Composition } from './composition';
import { ExportRequest } from './export-request';
import { Failure } from './failure';
import { MediaInfo } from './media-info';
import { ToolId } from './tools';

/** Stored with every record. Raise it, with a migration, whenever a stored shape changes. */
export const FORMAT_VERSION = 1;

export interface SourceMedia {
  readonly id: string;
  readonly origin: 'photos' | 'files';
  readonly fileName: string;
  readonly media: MediaInfo;
  /** The workspace copy, as a relative path. Null until the copy is whole. */
  readonly uri: string | null;
  readonly importedAt: string;
}

export interface Project {
  readonly id: string;
  readonly name: string;
  readonly kind: 'edit' | 'merge';
  /** Its clips, their order and their edits, now and at each step that can be undone or redone. */
  readonly history: History<Composition>;
  /** A data URL. */
  readonly thumbnail: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export const LONGEST_PROJECT_NAME = 60;

export type JobStatus = 'queued' | 'running' | 'succeeded' | 'failed' | 'cancelled';

export interface ExportJob {
  readonly id: string;
  readonly projectId: string | null;
  readonly tool: ToolId;
  /** The output's name without its extension. */
  readonly name: string;
  readonly request: ExportRequest;
  readonly inBatch: boolean;
  readonly status: JobStatus;
  readonly progress: number;
  readonly failure: Failure | null;
  readonly queuedAt: string;
  readonly startedAt: string | null;
  readonly finishedAt: string | null;
}

export const isPending = (job: ExportJob): boolean => job.status === 'queued' || job.status === 'running';

export interface OutputFile {
  /** Also the id of the job that made it. */
  readonly id: string;
  readonly name: string;
  /** A relative path in the workspace. */
  readonly uri: string;
  readonly kind: 'video' | 'audio' | 'gif';
  /** The extension. */
  readonly format: string;
  readonly mimeType: string;
  readonly media: MediaInfo;
  readonly sourceCutShort: boolean;
  readonly createdAt: string;
  readonly savedToPhotos: boolean;
  /** A data URL, made when the output is first listed. */
  readonly thumbnail?: string;
}

export interface Settings {
  readonly id: 'settings';
  readonly defaultAudioFormat: AudioFormatId;
  readonly defaultContainer: ContainerId;
  readonly keepFps: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  defaultAudioFormat: 'mp3',
  defaultContainer: 'mp4',
  keepFps: true,
};
