import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Requests the page's script, so that no test pays for Metro's first build. */
async function buildBundle(previewUrl: string, html: string): Promise<void> {
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(scriptPath, previewUrl), { headers: { accept: 'multipart/mixed' } });
  await response.arrayBuffer();
}

/** Playwright's global setup: starts the preview on a free port, unless `PREVIEW_URL` names a running one. */
export default async function startPreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const port = await findFreePort();
  const previewUrl = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev/preview', '--no-dev', '--localhost', '--port', String(port)],
    { env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' }, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.on('exit', () => metro.kill());

  while (metro.exitCode === null) {
    const response = await fetch(previewUrl).catch(() => null);
    if (response?.ok) {
      await buildBundle(previewUrl, await response.text());
      process.env.PREVIEW_URL = previewUrl;
      return () => void metro.kill();
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`"expo start dev/preview" exited with code ${metro.exitCode}`);
}
