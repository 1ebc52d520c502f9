import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';

export type StubResponse = { status: number; body: unknown } | 'noResponse' | 'connectionReset';

/** Runs a local HTTP server for the calling test file. It answers every request with `response`. */
export function setUpStubServer() {
  const stub = { origin: '', response: 'noResponse' as StubResponse, requestUrls: [] as URL[] };

  const server = createServer((request, response) => {
    stub.requestUrls.push(new URL(request.url ?? '', stub.origin));
    if (stub.response === 'noResponse') return;
    if (stub.response === 'connectionReset') {
      request.socket.destroy();
      return;
    }
    response.writeHead(stub.response.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(stub.response.body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    stub.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });

  beforeEach(() => {
    stub.requestUrls = [];
  });

  afterAll(async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  });

  return stub;
}

/** Returns everything that a logger could print of the rejection: message, stack, fields, cause. */
export function inspectRejection(promise: Promise<unknown>) {
  return promise.then(
    () => Promise.reject(new Error('Expected a rejection.')),
    (error) => inspect(error, { depth: null, showHidden: true }),
  );
}
