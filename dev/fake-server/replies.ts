import { type ServerResponse, STATUS_CODES } from 'node:http';
import type { components } from '../../src/api/schema';

export interface Reply {
  status: number;
  contentType: string;
  body: Buffer;
}

export const FAULTS = [
  'serverError',
  'unauthorized',
  'loginPage',
  'truncatedBody',
  'stalledBody',
  'connectionReset',
] as const;

export type Fault = (typeof FAULTS)[number];

const LOGIN_PAGE: Reply = {
  status: 200,
  contentType: 'text/html',
  body: Buffer.from('<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms</h1>'),
};

export function createJsonReply<Body>(body: Body, status = 200): Reply {
  return { status, contentType: 'application/json', body: Buffer.from(JSON.stringify(body)) };
}

export function createErrorReply(code: number, message: string): Reply {
  const status = STATUS_CODES[code] ?? 'Error';
  return createJsonReply<components['schemas']['Error']>({ code, status, message }, code);
}

/** Sends `reply`, or what a client receives in its place under `fault`. */
export function sendReply(response: ServerResponse, reply: Reply, fault?: Fault): void {
  const getFirstHalf = (): Buffer => reply.body.subarray(0, reply.body.length / 2);
  switch (fault) {
    case 'serverError':
      return sendReply(response, createErrorReply(503, 'The serverError fault is set.'));
    case 'unauthorized':
      return sendReply(response, createErrorReply(401, 'The unauthorized fault is set.'));
    case 'loginPage':
      return sendReply(response, LOGIN_PAGE);
    case 'truncatedBody':
      return sendReply(response, { ...reply, body: getFirstHalf() });
    case 'stalledBody':
      response.writeHead(reply.status, { 'Content-Type': reply.contentType }).write(getFirstHalf());
      return;
    case 'connectionReset':
      response.destroy();
      return;
    case undefined:
      response.writeHead(reply.status, { 'Content-Type': reply.contentType }).end(reply.body);
  }
}
