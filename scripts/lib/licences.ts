import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { BUNDLED_LIBRARIES, LICENCE_TEXTS } from '../../src/app/shared/model/bundled-libraries.ts';

const OUT_DIR = 'build/assets';

function textOf(name: string): string {
  const folder = `node_modules/${name}`;
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  if (file) return readFileSync(`${folder}/${file}`, 'utf8').trim();
  const { license, author } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')) as Record<string, string>;
  return license?.startsWith('GPL-2.0')
    ? readFileSync('LICENSE', 'utf8')
    : `By ${author}, under the ${license} licence.`;
}

/** Gathers the texts that the Licences screen shows. Packages that share a text are named together. */
export function writeLicences(): void {
  const texts = BUNDLED_LIBRARIES.map(({ name, packages }) => [
    name,
    [...Map.groupBy(packages, textOf)].map(([text, names]) => `${names.join(', ')}\n\n${text}`).join('\n\n\n'),
  ]);
  mkdirSync(OUT_DIR, { recursive: true });
  writeFileSync(`${OUT_DIR}/${LICENCE_TEXTS}`, JSON.stringify(Object.fromEntries(texts)));
}

/** Throws if Angular has bundled a package that the Licences screen doesn't name. */
export function checkLicences(folder: string): void {
  const named = BUNDLED_LIBRARIES.flatMap(({ packages }) => packages);
  const bundled = readFileSync(`${folder}/3rdpartylicenses.txt`, 'utf8').match(/(?<=^Package: ).+/gm) ?? [];
  const missing = bundled.filter((name) => !named.includes(name));
  if (missing.length > 0) throw new Error(`Add to bundled-libraries.ts: ${missing.join(', ')}`);
}
