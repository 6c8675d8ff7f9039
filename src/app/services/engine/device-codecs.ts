import { h264CodecString } from '../../shared/formats/h264';
import { VideoTrack } from '../../shared/model/media-info';

const USUAL_SIZE = { width: 1280, height: 720 };

const answers = new Map<string, Promise<boolean>>();

/** Asks once. Not every web view has WebCodecs, and one that has may throw on a codec that it doesn't know. */
function supports(question: string, ask: () => Promise<{ supported?: boolean }>): Promise<boolean> {
  const answer =
    answers.get(question) ??
    Promise.resolve()
      .then(ask)
      .then(
        ({ supported }) => supported === true,
        () => false,
      );
  answers.set(question, answer);
  return answer;
}

/** The codec strings, of those that these pictures have, that the device decodes. */
export async function decodableCodecs(videos: readonly VideoTrack[]): Promise<string[]> {
  const codecs = [...new Set(videos.flatMap((video) => video.packets?.codecString ?? []))];
  const decodes = await Promise.all(
    codecs.map((codec) => supports(codec, () => VideoDecoder.isConfigSupported({ codec }))),
  );
  return codecs.filter((_, index) => decodes[index]);
}

export const canEncodeH264 = (): Promise<boolean> =>
  supports('encoding', () =>
    VideoEncoder.isConfigSupported({ ...USUAL_SIZE, codec: h264CodecString('baseline', USUAL_SIZE, 30) }),
  );
