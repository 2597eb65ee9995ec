import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export type RouteStub =
  /** Never answers. */
  | 'hang'
  /** Closes the connection before the server sees the request. */
  | 'network_error'
  /** Lets the server handle the request, then closes the connection without answering. */
  | 'lose_response'
  /** Lets the server handle the request, then delays the response until this function resolves. */
  | (() => Promise<void>)
  | { status?: number; headers?: Record<string, string>; json: unknown };

/** An HTTP and WebSocket proxy between the app and the server, which records requests and can stub any route. */
export class ApiProxy {
  url = '';
  private isOnline = true;
  private upstreamPort = 0;
  private requests: { route: string; url: URL }[] = [];
  private readonly stubs = new Map<string, RouteStub>();
  private readonly hangingResponses: ServerResponse[] = [];
  private readonly webSockets = new Set<Duplex>();
  private readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  }).on('upgrade', (request, socket) => this.handleUpgrade(request, socket));

  async start(upstreamPort: number): Promise<void> {
    this.upstreamPort = upstreamPort;
    // Closing an idle connection could race with the client's next request.
    this.httpServer.keepAliveTimeout = 0;
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.closeWebSockets();
    this.httpServer.closeAllConnections();
    this.httpServer.close();
  }

  /** `route` is a method and a path without its query, such as `GET /weather`. */
  stubRoute(route: string, stub: RouteStub): void {
    this.stubs.set(route, stub);
  }

  restoreRoute(route: string): void {
    this.stubs.delete(route);
  }

  /** Resolves once the server has answered the next request to `route`, with a function that passes the answer on. */
  holdNextResponse(route: string): Promise<() => void> {
    return new Promise((resolve) => {
      this.stubRoute(route, () => {
        this.restoreRoute(route);
        return new Promise((releaseResponse) => resolve(releaseResponse));
      });
    });
  }

  /** Returns the URL of each request to `route` since the last reset. */
  getRequests(route: string): URL[] {
    return this.requests.filter((request) => request.route === route).map((request) => request.url);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) {
      this.closeWebSockets();
    }
  }

  closeWebSockets(): void {
    this.webSockets.forEach((socket) => socket.destroy());
  }

  reset(): void {
    this.isOnline = true;
    this.requests = [];
    this.stubs.clear();
    // A request left hanging would time out in the middle of a later test.
    this.hangingResponses.splice(0).forEach((response) => response.destroy());
  }

  /** Records `request` and returns its stub, if it has one. */
  private interceptRequest(request: IncomingMessage): RouteStub | undefined {
    const url = new URL(`${this.url}${request.url}`);
    const route = `${request.method} ${url.pathname}`;
    this.requests.push({ route, url });
    return this.isOnline ? this.stubs.get(route) : 'network_error';
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const stub = this.interceptRequest(request);
    if (stub === undefined || typeof stub === 'function') {
      const upstreamResponse = await this.forwardRequest(request);
      await stub?.();
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers));
    } else if (stub === 'lose_response') {
      await buffer(await this.forwardRequest(request));
      response.destroy();
    } else if (stub === 'network_error') {
      response.destroy();
    } else if (stub === 'hang') {
      this.hangingResponses.push(response);
    } else {
      response.writeHead(stub.status ?? 200, {
        'content-type': 'application/json',
        'access-control-allow-origin': '*',
        'access-control-expose-headers': '*',
        ...stub.headers,
      });
      response.end(JSON.stringify(stub.json));
    }
  }

  private forwardRequest(request: IncomingMessage): Promise<IncomingMessage> {
    const { method, url: path, headers } = request;
    return new Promise((resolve, reject) => {
      const options = { host: '127.0.0.1', port: this.upstreamPort, method, path, headers, agent: false };
      request.pipe(sendRequest(options, resolve).on('error', reject));
    });
  }

  private handleUpgrade(request: IncomingMessage, socket: Duplex): void {
    if (this.interceptRequest(request) !== undefined) {
      socket.destroy();
      return;
    }
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const upstreamSocket = connect(this.upstreamPort, '127.0.0.1');
    upstreamSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    this.webSockets.add(socket);
    pipeline(socket, upstreamSocket, socket, () => this.webSockets.delete(socket));
  }
}
