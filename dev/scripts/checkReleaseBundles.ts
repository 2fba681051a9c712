import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnExpo, waitForSuccess } from './toolchain';

const PLATFORMS = ['ios', 'android'];

async function checkBundle(outputDirectory: string, platform: string): Promise<void> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`The export has no source map for platform=${platform}`);

  const sourceMapPath = path.join(bundleDirectory, sourceMapName);
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map for platform=${platform} does not list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => /^\/(dev|e2e|tests)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${devSources.join(', ')}`);
  }

  const { size } = await stat(sourceMapPath.replace(/\.map$/, ''));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/`,
  );
}

async function checkReleaseBundles(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pulih-bundles-'));
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  try {
    await waitForSuccess(
      spawnExpo(args, { env: { EXPO_PUBLIC_API_URL: 'https://pulih.example' } }),
    );
    for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

checkReleaseBundles().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
