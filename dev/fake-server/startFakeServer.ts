import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { type CatalogContent, FakeCatalog } from './FakeCatalog';
import {
  createErrorReply,
  createJsonReply,
  type Fault,
  FAULTS,
  type Reply,
  sendReply,
} from './replies';
import { createRouter } from './routes';

const HOST = '127.0.0.1';

/** Selects requests: those under `pathPrefix`, except the first `skipCount` of them. */
export interface RequestSelector {
  pathPrefix?: string;
  skipCount?: number;
}

export interface FakeServer {
  url: string;
  catalog: FakeCatalog;
  /** The path and query of each API request, in order of arrival. */
  requestLog: string[];
  setDelay(delayMs: number): void;
  /** Null restores normal replies. */
  setFault(fault: Fault | null, selector?: RequestSelector): void;
  /** Withholds the replies to the selected requests until the returned function is called. */
  holdReplies(selector?: RequestSelector): () => void;
  close(): Promise<void>;
}

export interface FakeServerOptions extends CatalogContent {
  /** Defaults to a free port. */
  port?: number;
}

type MatchPath = (pathname: string) => boolean;

function createMatcher({ pathPrefix = '/', skipCount = 0 }: RequestSelector = {}): MatchPath {
  let matchCount = 0;
  return pathname => pathname.startsWith(pathPrefix) && ++matchCount > skipCount;
}

export async function startFakeServer({
  port = 0,
  ...content
}: FakeServerOptions = {}): Promise<FakeServer> {
  const catalog = new FakeCatalog();
  catalog.put(content);
  const routeRequest = createRouter(catalog);
  const requestLog: string[] = [];
  let delayMs = 0;
  let activeFault: { fault: Fault; matchPath: MatchPath } | null = null;
  let activeHold: { released: Promise<void>; matchPath: MatchPath } | null = null;

  function setFault(fault: Fault | null, selector?: RequestSelector): void {
    activeFault = fault && { fault, matchPath: createMatcher(selector) };
  }

  /** `POST /control?fault=NAME&delayMs=N` sets both switches. An omitted one is turned off. */
  function applyControl(parameters: URLSearchParams): Reply {
    const fault = FAULTS.find(name => name === parameters.get('fault')) ?? null;
    const requestedDelayMs = Number(parameters.get('delayMs'));
    if ((parameters.has('fault') && !fault) || !(requestedDelayMs >= 0)) {
      return createErrorReply(400, `fault is one of ${FAULTS.join(', ')}; delayMs is 0 or more.`);
    }
    setFault(fault);
    delayMs = requestedDelayMs;
    return createJsonReply({ fault, delayMs });
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '/', `http://${HOST}`);
    if (request.method === 'POST' && url.pathname === '/control') {
      return sendReply(response, applyControl(url.searchParams));
    }
    requestLog.push(url.pathname + url.search);
    const fault = activeFault?.matchPath(url.pathname) ? activeFault.fault : undefined;
    const released = activeHold?.matchPath(url.pathname) ? activeHold.released : undefined;
    const reply = await routeRequest(request, url);
    await released;
    if (delayMs > 0) {
      await sleep(delayMs, undefined, { ref: false });
    }
    sendReply(response, reply, fault);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(error =>
      sendReply(response, createErrorReply(400, String(error))),
    );
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    catalog,
    requestLog,
    setFault,
    setDelay: milliseconds => {
      delayMs = milliseconds;
    },
    holdReplies: selector => {
      let releaseReplies: () => void;
      const released = new Promise<void>(resolve => {
        releaseReplies = resolve;
      });
      activeHold = { released, matchPath: createMatcher(selector) };
      return () => releaseReplies();
    },
    close: async () => {
      if (server.listening) {
        const closed = once(server.close(), 'close');
        server.closeAllConnections();
        await closed;
      }
    },
  };
}
