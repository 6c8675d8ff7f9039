import {
  AdtsOutputFormat,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  OutputFormat,
} from 'mediabunny';
import { Chunk } from '../../../files/worker/disk-file';
import { crcFunction } from './splicing/crc';

/** A muxer for packets, and the correction that gives its file the sound's exact length. */
interface AudioMuxer {
  readonly format: OutputFormat;
  readonly trimEnd?: (samples: number) => Chunk | null;
}

const oggCrc = crcFunction(32, 0x04c11db7);

/** The LAME header says how many samples to drop at each end. Mediabunny fills in only the start. */
function mp3Muxer(): AudioMuxer {
  let header: Chunk | null = null;
  return {
    format: new Mp3OutputFormat({ onXingFrame: (data, position) => (header = { data: data.slice(), position }) }),
    trimEnd(samples) {
      if (!header) return null;
      const { data } = header;
      const view = new DataView(data.buffer);
      const info = new TextDecoder('latin1').decode(data).search(/Info|Xing/);
      const lame = info + 116;
      const delay = view.getUint16(lame + 21) >> 4;
      const padding = view.getUint32(info + 8) * 1152 - delay - samples;
      view.setUint16(lame + 22, ((delay & 15) << 12) | padding);
      view.setUint16(lame + 34, lameCrc(data.subarray(0, lame + 34)));
      return header;
    },
  };
}

function lameCrc(data: Uint8Array): number {
  let crc = 0;
  for (const byte of data) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xa001 : 0);
  }
  return crc;
}

/** An Ogg stream ends at the position in its last page. Mediabunny puts the end of the last block there. */
function oggMuxer(): AudioMuxer {
  let lastPage: Chunk | null = null;
  return {
    format: new OggOutputFormat({
      // FFmpeg, and so Chrome, misplaces the end of a stream that has only one page.
      maximumPageDuration: 1,
      onPage: (data, position) => (lastPage = { data: data.slice(), position }),
    }),
    trimEnd(samples) {
      if (!lastPage) return null;
      const view = new DataView(lastPage.data.buffer);
      view.setBigUint64(6, BigInt(samples), true);
      view.setUint32(22, 0);
      view.setUint32(22, oggCrc(lastPage.data), true);
      return lastPage;
    },
  };
}

/** By FFmpeg's name for the muxer. */
export const AUDIO_MUXERS: Record<string, () => AudioMuxer> = {
  mp3: mp3Muxer,
  ogg: oggMuxer,
  mp4: () => ({ format: new Mp4OutputFormat({ fastStart: false }) }),
  adts: () => ({ format: new AdtsOutputFormat() }),
  flac: () => ({ format: new FlacOutputFormat() }),
};
