import { type ChildProcess, spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Keeps the Expo CLI from contacting Expo's servers, so that it also starts without internet. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
};

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

let pythonExecutable: string | undefined;

function findPythonExecutable(): string {
  const command = ['run', 'python', '-c', 'import sqlmodel, sys; print(sys.executable)'];
  const result = spawnSync('poetry', command, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
  if (result.error) {
    throw new Error('poetry is not on PATH; install Poetry 2, then run: poetry -C server install');
  }
  if (result.status !== 0) {
    throw new Error("The server's packages are not installed; run: poetry -C server install");
  }
  return result.stdout.trim();
}

/** Adds the variables of the root `.env` file, if there is one, that are not already set. */
export function loadEnvironmentFile(): void {
  const environmentPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);
}

/** Runs the server's Python interpreter in `server/`. `options.env` extends the environment. */
export function spawnPython(args: string[], options: ProcessOptions = {}): ChildProcess {
  pythonExecutable ??= findPythonExecutable();
  return spawn(pythonExecutable, args, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, PYTHONUNBUFFERED: '1', ...options.env },
  });
}

/** Runs the Expo CLI. `options.env` extends the environment. */
export function spawnExpo(args: string[], options: ProcessOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env },
  });
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${child.spawnargs.slice(1).join(' ')} failed with exitCode=${exitCode}`);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, 'exit');
}
