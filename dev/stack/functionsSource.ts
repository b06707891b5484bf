import { symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import serverPackage from '../../projects/server/package.json';
import type { DevSettings } from '../server/settings';
import { projectPath } from './paths';

/** Lays out dev/server in `folder` as a functions source, bundled as the release is. */
export async function buildFunctionsSource(folder: string, settings: DevSettings): Promise<void> {
  const { main, dependencies } = serverPackage;
  await build({
    entryPoints: [projectPath('dev/server/index.ts')],
    outfile: join(folder, main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'silent',
  });
  await Promise.all([
    writeFile(join(folder, 'package.json'), JSON.stringify({ main, dependencies })),
    writeFile(join(folder, 'settings.json'), JSON.stringify(settings)),
    symlink(projectPath('node_modules'), join(folder, 'node_modules'), 'junction'),
  ]);
}
