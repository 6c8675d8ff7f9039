import { AudioFormatId } from '../formats/audio-formats';
import { ContainerId } from '../formats/containers';
import { Composition } from './composition';
import { Tags } from './media-info';

export interface AudioOutput {
  readonly kind: 'audio';
  /** `original` copies the track into its natural file type. */
  readonly format: AudioFormatId | 'original';
  /** `speech` is mono, at a low bitrate. Lossless formats ignore this. */
  readonly bitrateKbps: number | 'speech';
  /** These take the place of the source's. */
  readonly tags?: Partial<Tags>;
  /** The source's own unless said otherwise. A frame's place runs from 0 to 1. */
  readonly cover?: 'own' | 'none' | { readonly frameAt: number };
}

export type Quality = 'original' | 'high' | 'medium';

export interface VideoOutput {
  readonly kind: 'video';
  readonly container: ContainerId;
  readonly quality: Quality;
  /** Off, the frame rate is held to 30. */
  readonly keepFps: boolean;
  /** Copies the picture even if its codec is an unusual one for the container. */
  readonly keepsCodec: boolean;
  readonly maxBytes: number | null;
}

export interface GifOutput {
  readonly kind: 'gif';
  readonly width: number;
  readonly fps: number;
}

export type OutputSpec = AudioOutput | VideoOutput | GifOutput;

export interface ExportRequest {
  readonly composition: Composition;
  readonly output: OutputSpec;
}
