import { AudioFormatId } from '../formats/audio-formats';
import { Composition } from './composition';

export interface AudioOutput {
  readonly kind: 'audio';
  /** `original` copies the track into its natural file type. */
  readonly format: AudioFormatId | 'original';
  /** `speech` is mono, at a low bitrate. Lossless formats ignore this. */
  readonly bitrateKbps: number | 'speech';
}

export type OutputSpec = AudioOutput;

export interface ExportRequest {
  readonly composition: Composition;
  readonly output: OutputSpec;
}
