import { availableParallelism } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, spawnExpo, waitForSuccess } from '../../dev/scripts/toolchain';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

// By default, Metro uses only one of two cores.
const WORKER_ARGS = ['--max-workers', String(Math.min(availableParallelism(), 4))];

/** Builds the dev entry point for the browser. `REUSE_PREVIEW=1` keeps the previous build. */
export default async function exportPreview() {
  if (process.env.REUSE_PREVIEW) return;
  await waitForSuccess(
    spawnExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, ...WORKER_ARGS], {
      cwd: path.dirname(PREVIEW_DIRECTORY),
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
}
