const NAMES: Record<string, string> = {
  h263: 'H.263',
  h264: 'H.264',
  mpeg1video: 'MPEG-1',
  mpeg2video: 'MPEG-2',
  mpeg4: 'MPEG-4',
  flv1: 'Sorenson',
  prores: 'ProRes',
  ac3: 'AC-3',
  eac3: 'E-AC-3',
  amr_nb: 'AMR',
  amr_wb: 'AMR-WB',
  opus: 'Opus',
  vorbis: 'Vorbis',
};

/** What people call the codec that FFmpeg calls `codec`. */
export function codecName(codec: string): string {
  return codec.startsWith('pcm_') ? 'PCM' : (NAMES[codec] ?? codec.toUpperCase());
}
