import { spawnSync } from 'node:child_process';

/** Splits a command line that has no quoting. Paths are passed apart, as they may hold spaces. */
export const words = (text) => text.trim().split(/\s+/).filter(Boolean);

function native(program, args) {
  const { status, stdout, stderr } = spawnSync(program, ['-hide_banner', ...args], { maxBuffer: 2 ** 31 - 1 });
  if (status !== 0) throw new Error(`${program} ${args.join(' ')}\n${stderr}`);
  return { stdout, log: stderr.toString() };
}

export const ffmpeg = (...args) => native('ffmpeg', ['-nostdin', '-y', '-v', 'error', ...args.flat()]);

export function ffprobe(path, args = '-show_format -show_streams') {
  const report = JSON.parse(native('ffprobe', ['-v', 'error', '-of', 'json', ...words(args), path]).stdout);
  const ofType = (type) => (report.streams ?? []).filter((s) => s.codec_type === type && !s.disposition?.attached_pic);
  return { ...report, audio: ofType('audio'), video: ofType('video'), subtitles: ofType('subtitle') };
}

/** What a strict decoder says about the file. Empty for a good one. */
export const decodingErrors = (path) =>
  ffmpeg(words('-err_detect crccheck+bitstream+buffer -i'), path, words('-map 0:v? -map 0:a? -vsync drop -f null -'))
    .log;
