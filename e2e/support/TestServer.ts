import type { ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './exportPreview';
import { spawnPython, stopProcess, waitForSuccess } from '../../dev/scripts/toolchain';

/**
 * Closing one connection leaves the port in TIME_WAIT, so no other socket is assigned it while the
 * server starts. uvicorn can still bind it, because it sets SO_REUSEADDR.
 */
async function reservePort() {
  const listener = createServer((socket) => socket.end()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(connect(port, '127.0.0.1').resume(), 'close');
  await once(listener.close(), 'close');
  return port;
}

function createScratchDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/pulih_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** The real server on a free loopback port and a scratch database. It also serves the app. */
export class TestServer {
  /** Everything that the server's processes have printed. */
  output = '';
  private readonly children: ChildProcess[] = [];

  private constructor(
    readonly url: string,
    private readonly environment: Record<string, string>,
  ) {}

  static async start({ isSeeded = false } = {}) {
    const port = await reservePort();
    const url = `http://127.0.0.1:${port}`;
    const server = new TestServer(url, {
      DATABASE_URL: createScratchDatabaseUrl(),
      DOCUMENT_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'pulih-documents-')),
      PUBLIC_URL: url,
    });
    try {
      await waitForSuccess(server.runDevCommand('prepare', ...(isSeeded ? [] : ['--no-seed'])));
      const addressArgs = ['--host', '127.0.0.1', '--port', String(port)];
      const testArgs = ['--fixtures', '--preview-directory', PREVIEW_DIRECTORY];
      server.runDevCommand('serve', ...addressArgs, ...testArgs);
      await expect(() => fetch(`${url}/health`)).toPass({ timeout: 90_000, intervals: [200] });
    } catch (cause) {
      await server.stop().catch(() => undefined);
      throw new Error(`The test server did not start:\n${server.output}`, { cause });
    }
    return server;
  }

  /** Starts the Celery worker, which prints mail and pushes to `output`. */
  startWorker() {
    this.runDevCommand('worker');
  }

  async stop() {
    await Promise.all(this.children.map(stopProcess));
    await rm(this.environment.DOCUMENT_DIRECTORY, { recursive: true, force: true });
    await waitForSuccess(this.runDevCommand('drop'));
  }

  private runDevCommand(...args: string[]) {
    const child = spawnPython(['-m', 'dev', ...args], { env: this.environment, stdio: 'pipe' });
    child.stdout?.on('data', (chunk) => (this.output += chunk));
    child.stderr?.on('data', (chunk) => (this.output += chunk));
    this.children.push(child);
    return child;
  }
}
