import http, {type IncomingMessage, type ServerResponse} from 'node:http';
import {pipeline} from 'node:stream';

import type {Fault} from './faults';

const RETRY_AFTER_S = 30;
const SLOW_DELAY_MS = 3000;
const OVERSIZED_BYTES = 64_000_000;

interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  serverUrl: string;
}

function forwardRequest(
  {request, response, serverUrl}: Exchange,
  onServerResponse: (serverResponse: IncomingMessage) => void,
): void {
  const serverRequest = http.request(
    serverUrl,
    {method: request.method, path: request.url, headers: request.headers},
    onServerResponse,
  );
  serverRequest.on('error', () => response.destroy());
  response.on('close', () => serverRequest.destroy());
  request.pipe(serverRequest);
}

function relayExchange(exchange: Exchange): void {
  const {response} = exchange;
  forwardRequest(exchange, serverResponse => {
    response.writeHead(
      serverResponse.statusCode ?? 502,
      serverResponse.headers,
    );
    // On an error, pipeline has destroyed both streams, which the client sees as a lost connection.
    pipeline(serverResponse, response, () => {});
  });
}

function sendResponse(
  {request, response}: Exchange,
  statusCode: number,
  body: string,
  headers: Record<string, string | number> = {},
): void {
  request.resume().on('end', () => {
    response.writeHead(statusCode, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': Buffer.byteLength(body),
      ...headers,
    });
    response.end(body);
  });
}

function buildRefusal({request}: Exchange): string {
  const isEnglish = request.headers['accept-language']?.startsWith('en');
  return JSON.stringify({
    message: isEnglish
      ? 'The municipality is not accepting this request.'
      : 'Urząd nie przyjmuje teraz takich spraw.',
  });
}

export const FAULT_HANDLERS: Record<Fault, (exchange: Exchange) => void> = {
  none: relayExchange,
  refuse: exchange => sendResponse(exchange, 422, buildRefusal(exchange)),
  serverError: exchange =>
    sendResponse(exchange, 500, 'Internal Server Error', {
      'Content-Type': 'text/plain',
    }),
  rateLimit: exchange =>
    sendResponse(exchange, 429, '{"message":"Too many requests."}', {
      'Retry-After': RETRY_AFTER_S,
    }),
  offline: ({response}) => response.destroy(),
  hang: () => {},
  slow: exchange => setTimeout(() => relayExchange(exchange), SLOW_DELAY_MS),
  dropResponse: exchange =>
    forwardRequest(exchange, () => {
      // Headers first: a client silently repeats a request whose reused connection closes before any byte.
      exchange.response.writeHead(200, {'Content-Length': 1});
      exchange.response.flushHeaders();
      exchange.response.socket?.end();
    }),
  loginPage: exchange =>
    sendResponse(exchange, 200, '<!doctype html><h1>Sign in to Wi-Fi</h1>', {
      'Content-Type': 'text/html',
    }),
  malformed: exchange => sendResponse(exchange, 200, '[{"id": '),
  oversized: exchange =>
    sendResponse(exchange, 200, `[${' '.repeat(OVERSIZED_BYTES)}]`),
};
