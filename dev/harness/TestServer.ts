import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { AxiosError } from 'axios';

import { setDisplayName, startSignIn, verifyCode, type VoteKind } from '@/lib/api/generated';
import { createClient } from '@/lib/api/generated/client';

import { ApiProxy } from './ApiProxy';
import { TestUser } from './TestUser';

const TARGET_DIRECTORY = process.env.CARGO_TARGET_DIR ?? path.join(__dirname, '../../server/target');
const EXECUTABLE_PATH = path.resolve(TARGET_DIRECTORY, 'debug/ambermile-dev');
const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost';

export type SampleKind = 'incidents' | 'weather' | 'alerts' | 'radar';

/** Jest cannot pass an `AxiosError`, which is circular, from a worker to its reporter. */
function throwPlainError({ config, response, message }: AxiosError): never {
  throw new Error(`${config?.method} ${config?.url}: ${message}: ${JSON.stringify(response?.data)}`);
}

/** A development server with a database of its own. The app reaches it through `proxy`; test code uses `client`. */
export class TestServer {
  readonly proxy = new ApiProxy();
  readonly client = createClient();
  private child: ChildProcess | undefined;
  private databaseName = '';

  async start(omittedSamples: SampleKind[]): Promise<void> {
    const omitArguments = omittedSamples.flatMap((kind) => ['--omit-samples', kind]);
    // Jest gives each test file a copy of `process.env`, which `spawn` does not read by default.
    await this.startProcess(['--temporary-database', ...omitArguments], process.env);
  }

  /** Starts as a second instance on the database of `peer`, without sample data. Stop it before `peer`. */
  async startAsPeerOf(peer: TestServer): Promise<void> {
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = `/${peer.databaseName}`;
    const env = { ...process.env, DATABASE_URL: databaseUrl.href };
    await this.startProcess(['--omit-samples', 'incidents,weather,alerts,radar'], env);
  }

  private async startProcess(serverArguments: string[], env: NodeJS.ProcessEnv): Promise<void> {
    const child = spawn(EXECUTABLE_PATH, ['--listen-address', '127.0.0.1:0', ...serverArguments], { env });
    this.child = child;

    const port = await new Promise<number>((resolve, reject) => {
      let errorOutput = '';
      child.stderr.on('data', (chunk) => (errorOutput += chunk));
      child.on('error', (error) => reject(new Error(`${error.message}; run "npm run build:dev-server"`)));
      child.on('close', (exitCode) => reject(new Error(`ambermile-dev exited with code ${exitCode}: ${errorOutput}`)));
      createInterface(child.stdout).on('line', (line) => {
        const match = /^listening on http:\/\/127\.0\.0\.1:(\d+) with database (\S+)/.exec(line);
        if (match) {
          this.databaseName = match[2];
          resolve(Number(match[1]));
        }
      });
    });
    this.client.setConfig({ baseURL: `http://127.0.0.1:${port}`, headers: { Connection: 'close' }, proxy: false });
    this.client.instance.interceptors.response.use(undefined, throwPlainError);
    await this.proxy.start(port);
  }

  /** Resolves once the server has dropped its database and exited. */
  async stop(): Promise<void> {
    this.proxy.stop();
    if (this.child?.kill('SIGTERM')) {
      await once(this.child, 'exit');
    }
  }

  /** Calls one of the server's `/dev/*` routes, such as `POST /dev/clock`. */
  async callDevRoute(method: 'POST' | 'PUT' | 'DELETE', url: string, body?: unknown): Promise<void> {
    await this.client.request({ method, url, body, throwOnError: true });
  }

  /** Returns the code in the latest sign-in e-mail to `email`. */
  async readSignInCode(email: string): Promise<string> {
    const options = { url: '/dev/mail', query: { to: email }, throwOnError: true } as const;
    const { data } = await this.client.get<{ 200: { code: string } }, unknown, true>(options);
    return data.code;
  }

  /** Signs a new user up through the API. */
  async createUser(displayName = `Driver ${randomUUID().slice(0, 8)}`): Promise<TestUser> {
    const options = { client: this.client, throwOnError: true } as const;
    const email = `${randomUUID()}@example.com`;
    await startSignIn({ ...options, body: { email } });
    const { data } = await verifyCode({ ...options, body: { email, code: await this.readSignInCode(email) } });
    await setDisplayName({ ...options, auth: data.token, body: { displayName } });
    return new TestUser(this.client, email, { token: data.token, userId: data.profile.id, displayName });
  }

  /** Has `voterCount` new users vote on an incident. */
  async castVotes(incidentId: string, kind: VoteKind, voterCount: number): Promise<void> {
    for (let index = 0; index < voterCount; index += 1) {
      const voter = await this.createUser();
      await voter.castVote(incidentId, kind);
    }
  }
}
