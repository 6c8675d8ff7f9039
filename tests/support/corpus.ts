import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ffprobe } from './native.ts';

export function corpusFiles() {
  const entries = readdirSync(process.env.CORPUS, { withFileTypes: true }).filter((entry) => entry.isFile());
  return entries.map(({ parentPath, name }) => join(parentPath, name));
}

/** Native ffprobe's report, or null for a file that is not media. */
export function reportOn(path) {
  try {
    const report = ffprobe(path);
    const isMedia =
      report.audio.length + report.video.length > 0 && !/^(tty|image2)$|_pipe$/.test(report.format.format_name);
    return isMedia ? report : null;
  } catch {
    return null;
  }
}
