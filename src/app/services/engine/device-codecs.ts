import { h264CodecString } from '../../shared/formats/h264';
import { VideoTrack } from '../../shared/model/media-info';

const USUAL_SIZE = { width: 1280, height: 720 };

/** Not every web view has WebCodecs, and one that has may throw on a codec that it doesn't know. */
async function supports(ask: () => Promise<{ supported?: boolean }>): Promise<boolean> {
  try {
    return (await ask()).supported === true;
  } catch {
    return false;
  }
}

/** The codec strings, of those that these pictures have, that the device decodes. */
export async function decodableCodecs(videos: readonly VideoTrack[]): Promise<string[]> {
  const codecs = [...new Set(videos.flatMap((video) => video.packets?.codecString ?? []))];
  const answers = await Promise.all(codecs.map((codec) => supports(() => VideoDecoder.isConfigSupported({ codec }))));
  return codecs.filter((_, index) => answers[index]);
}

export const canEncodeH264 = (): Promise<boolean> =>
  supports(() => VideoEncoder.isConfigSupported({ ...USUAL_SIZE, codec: h264CodecString('baseline', USUAL_SIZE, 30) }));
