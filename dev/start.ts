/** `npm run dev`: runs the development server, Metro for the phone and the browser preview until one of them exits. */
import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

import getPort, { portNumbers } from 'get-port';

const TEST_EMAIL = 'driver@example.com';
const CARGO_ARGUMENTS = ['run', '--locked', '--manifest-path', 'server/Cargo.toml', '--bin', 'ambermile-dev', '--'];

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill('SIGTERM');
}

function startChild(command: string, commandArguments: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, commandArguments, options);
  child.on('exit', (exitCode) => stopChildren(exitCode ?? 1));
  child.on('error', (error) => {
    console.error(`error: cannot run ${command}: ${error.message}`);
    stopChildren(1);
  });
  children.push(child);
  return child;
}

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + 100) });
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

/** Resolves to true once the server listens, and to false if it exits first. */
function startServer(port: number, publicUrl: string, redirectUris: string[]): Promise<boolean> {
  const serverArguments = ['--listen-address', `0.0.0.0:${port}`, '--public-url', publicUrl, ...process.argv.slice(2)];
  const server = startChild('cargo', [...CARGO_ARGUMENTS, ...serverArguments], {
    env: { ...process.env, OIDC_ALLOWED_REDIRECT_URIS: redirectUris.join(',') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // The server's only line on standard output announces its address.
  const output = createInterface(server.stdout!);
  return Promise.race([once(output, 'line').then(() => true), once(output, 'close').then(() => false)]);
}

async function startDevelopment(): Promise<void> {
  process.on('SIGINT', () => stopChildren(0));
  process.on('SIGTERM', () => stopChildren(0));

  const lanAddress = findLanAddress();
  const serverPort = await findFreePort(8080);
  const phonePort = await findFreePort(8081);
  const previewPort = await findFreePort(8082);
  const localApiUrl = `http://127.0.0.1:${serverPort}`;
  const lanApiUrl = `http://${lanAddress}:${serverPort}`;
  const phoneUrl = `exp://${lanAddress}:${phonePort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const redirectUris = [`${phoneUrl}/--/auth/callback`, `${previewUrl}/auth/callback`];

  if (!(await startServer(serverPort, lanApiUrl, redirectUris))) return;
  startChild('expo', ['start', 'dev/preview', '--port', String(previewPort)], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: localApiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  startChild('expo', ['start', 'dev/phone', '--port', String(phonePort)], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: lanApiUrl },
    stdio: 'inherit',
  });

  console.log(`
  Server      ${localApiUrl} (from a phone: ${lanApiUrl})
  Phone       ${phoneUrl}, or scan the QR code
  Preview     ${previewUrl}
  Test login  ${TEST_EMAIL}, or any other address; its code is printed here

  Ctrl-C stops everything.
`);
}

void startDevelopment();
