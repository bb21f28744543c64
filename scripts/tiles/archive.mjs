import { createHash } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipSync } from 'fflate';

// A running Metro watches the output directory and must never read a partly written file.
async function writeFileAtomically(filePath, content) {
  await writeFile(`${filePath}.partial`, content);
  await rename(`${filePath}.partial`, filePath);
}

/**
 * Writes `<name>.zip` and then its manifest, `<name>.json`. The app ignores a zip file with no
 * manifest, and extracts an archive again when the manifest's `id` changes.
 */
export async function writeArchive({ outputDirectory, name, tiles, metadata }) {
  // WebP does not deflate, and stored entries need no inflation on the phone. A fixed `mtime` gives
  // identical tiles an identical id.
  const zip = zipSync(tiles, { level: 0, mtime: new Date(2000, 0, 1) });
  const id = `${name}-${createHash('sha256').update(zip).digest('hex').slice(0, 12)}`;
  const archivePath = path.join(outputDirectory, `${name}.zip`);
  await mkdir(outputDirectory, { recursive: true });
  await writeFileAtomically(archivePath, zip);
  await writeFileAtomically(
    path.join(outputDirectory, `${name}.json`),
    `${JSON.stringify({ id, ...metadata }, null, 2)}\n`,
  );
  return { archivePath, byteCount: zip.length };
}
