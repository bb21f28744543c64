import { Asset } from 'expo-asset';

/**
 * Lists the archives that `npm run build:tiles` left in `assets/tiles/`, which may be empty.
 *
 * @returns {{ manifest: object, asset: Asset }[]}
 */
export function listBundledArchives() {
  const files = require.context('../../assets/tiles', false, /\.(json|zip)$/);
  return files
    .keys()
    .filter((key) => key.endsWith('.json'))
    .map((key) => ({
      manifest: files(key),
      asset: Asset.fromModule(files(key.replace(/json$/, 'zip'))),
    }));
}
