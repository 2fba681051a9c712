import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import testLogins from '../accounts.json';
import { loadEnvironmentFile, spawnExpo, spawnPython, stopProcess } from './toolchain';

/** Emailed links and the card's QR code use this address, so that a phone can open them. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanInterface = addresses.find((info) => info?.family === 'IPv4' && !info.internal);
  return lanInterface?.address ?? 'localhost';
}

function printTestLogins(apiPort: string): void {
  console.log(`\nBack office: http://localhost:${apiPort}/admin`);
  console.log(`Test logins, all with the password ${testLogins.password}`);
  for (const { email, description } of testLogins.accounts) {
    console.log(`  ${email.padEnd(28)}${description}`);
  }
  console.log();
}

/** Resolves to the exit code. Arguments after `npm run dev --` go to `expo start`. */
async function runDevProcesses(): Promise<number> {
  loadEnvironmentFile();
  const apiPort = process.env.API_PORT || '8000';
  const env = { PUBLIC_URL: process.env.PUBLIC_URL || `http://${findLanAddress()}:${apiPort}` };

  const [prepareExitCode] = await once(spawnPython(['-m', 'dev', 'prepare'], { env }), 'exit');
  if (prepareExitCode !== 0) return 1;
  printTestLogins(apiPort);

  // The server's processes are detached, so that Ctrl-C signals each of them once, from here.
  const serverOptions = { env, detached: true };
  const children = [
    spawnPython(['-m', 'dev', 'serve', '--host', '0.0.0.0', '--port', apiPort], serverOptions),
    spawnPython(['-m', 'dev', 'worker'], serverOptions),
    spawnExpo(['start', 'dev', '--dev-client', '--scheme', 'pulih', ...process.argv.slice(2)], {
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort },
    }),
  ];

  const exitCode = await new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    for (const child of children) child.on('exit', (code) => resolve(code ?? 0));
  });
  await Promise.all(children.map(stopProcess));
  return exitCode;
}

runDevProcesses().then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
