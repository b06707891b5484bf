import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const OUR_DEV_CODE = /(^|\/)(dev|test-utils)\/|\.test\./;
const DEV_LIBRARIES = /node_modules\/(@oddtrack\/dev|leaflet|react-native-web|react-dom)\//;

/** A source map lists every file that went into its bundle. */
export function assertReleaseSourcesOnly(sourceMapPath: string, expectedSource: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assert(
    sources.some((source) => source.endsWith(expectedSource)),
    `${sourceMapPath} lacks ${expectedSource}`,
  );
  const strays = sources.filter((source) =>
    (source.includes('node_modules/') ? DEV_LIBRARIES : OUR_DEV_CODE).test(source),
  );
  assert.deepEqual(strays, [], `Development code is in ${sourceMapPath}: ${strays.join(', ')}`);
}
