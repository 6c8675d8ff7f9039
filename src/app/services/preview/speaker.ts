import { PcmFormat } from '../../shared/planning/plan';
import { toMicroseconds } from '../../shared/time/time-range';
import { Clock } from './clock';

export const SPEAKER_PCM: PcmFormat = { sampleRate: 48_000, channels: 2, layout: 'stereo', sampleFormat: 'f32' };

const LEAD_S = 0.04;
const QUEUED_S = 1;

/** Plays one stream of `SPEAKER_PCM` through Web Audio, and is the clock while it does. Make it within a user's tap. */
export class Speaker implements Clock {
  private readonly context = new AudioContext({ sampleRate: SPEAKER_PCM.sampleRate });
  /** The context's time for the stream's start. It moves on when the stream falls behind. */
  private zero = 0;
  private queued = 0;

  constructor(
    private readonly blocks: AsyncIterable<Uint8Array<ArrayBuffer>>,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => void this.context.close());
  }

  get playedUs(): number {
    return toMicroseconds(Math.max(0, Math.min(this.queued, this.context.currentTime - this.zero)));
  }

  async run(): Promise<void> {
    const { blocks, signal } = this;
    const untilQueuedIs = async (seconds: number) => {
      while (!signal.aborted && this.zero + this.queued - this.context.currentTime > seconds) {
        await new Promise((resolve) => setTimeout(resolve, 30));
      }
    };
    for await (const block of blocks) {
      if (signal.aborted) return;
      this.queue(new Float32Array(block.buffer, block.byteOffset, block.length / 4));
      await untilQueuedIs(QUEUED_S);
    }
    await untilQueuedIs(0);
  }

  private queue(interleaved: Float32Array): void {
    const { sampleRate, channels } = SPEAKER_PCM;
    const buffer = new AudioBuffer({ sampleRate, numberOfChannels: channels, length: interleaved.length / channels });
    for (let channel = 0; channel < channels; channel++) {
      const samples = buffer.getChannelData(channel);
      for (let i = 0; i < samples.length; i++) samples[i] = interleaved[i * channels + channel] ?? 0;
    }
    if (this.zero + this.queued <= this.context.currentTime) {
      // On a whole sample, or each block would be interpolated, and click against the next.
      this.zero = Math.ceil((this.context.currentTime + LEAD_S - this.queued) * sampleRate) / sampleRate;
    }
    const node = new AudioBufferSourceNode(this.context, { buffer });
    node.connect(this.context.destination);
    node.start(this.zero + this.queued);
    this.queued += buffer.duration;
  }
}
