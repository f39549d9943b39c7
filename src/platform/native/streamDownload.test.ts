import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { streamDownload } from './streamDownload';

const servers: Server[] = [];

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function buildRequest(url: string, overrides = {}) {
  const headers = { Authorization: 'Bearer token' };
  return { url, headers, timeoutMs: 4000, signal: new AbortController().signal, ...overrides };
}

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

describe('streamDownload', () => {
  it('sends the headers and writes the body', async () => {
    const url = await startServer((request, response) =>
      response.end(request.headers.authorization),
    );
    const chunks: Uint8Array[] = [];

    const statusCode = await streamDownload(buildRequest(url), chunk => chunks.push(chunk));

    expect([statusCode, Buffer.concat(chunks).toString()]).toEqual([200, 'Bearer token']);
  });

  it('returns an error status without writing its body', async () => {
    const url = await startServer((_request, response) => response.writeHead(401).end('Refused'));
    const writeChunk = jest.fn();

    const statusCode = await streamDownload(buildRequest(url), writeChunk);

    expect(statusCode).toBe(401);
    expect(writeChunk).not.toHaveBeenCalled();
  });

  it('does not follow a redirect', async () => {
    const handleOtherRequest = jest.fn((_request, response) => response.end());
    const otherUrl = await startServer(handleOtherRequest);
    const url = await startServer((_request, response) =>
      response.writeHead(302, { Location: otherUrl }).end(),
    );

    const statusCode = await streamDownload(buildRequest(url), jest.fn());

    expect(statusCode).toBe(302);
    expect(handleOtherRequest).not.toHaveBeenCalled();
  });

  it.each<[string, RequestListener]>([
    ['the response never starts', () => {}],
    ['the body stalls', (_request, response) => response.write('partial')],
  ])('times out when %s', async (_description, listener) => {
    const url = await startServer(listener);

    const download = streamDownload(buildRequest(url, { timeoutMs: 100 }), jest.fn());

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('restarts the timeout at each chunk', async () => {
    const url = await startServer(async (_request, response) => {
      for (let index = 0; index < 15; index++) {
        response.write('chunk');
        await sleep(100);
      }
      response.end();
    });

    const statusCode = await streamDownload(buildRequest(url, { timeoutMs: 1200 }), jest.fn());

    expect(statusCode).toBe(200);
  });

  it('rejects when the signal aborts during the body', async () => {
    const url = await startServer((_request, response) => response.write('partial'));
    const controller = new AbortController();
    const request = buildRequest(url, { signal: controller.signal, timeoutMs: 60_000 });

    const download = streamDownload(request, () => controller.abort());

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('sends no request when the signal is already aborted', async () => {
    const handleRequest = jest.fn((_request, response) => response.end());
    const url = await startServer(handleRequest);

    const download = streamDownload(buildRequest(url, { signal: AbortSignal.abort() }), jest.fn());

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('rejects with the error of a failed write', async () => {
    const url = await startServer((_request, response) => response.write('partial'));

    const download = streamDownload(buildRequest(url), () => {
      throw new Error('ENOSPC');
    });

    await expect(download).rejects.toThrow('ENOSPC');
  });
});
