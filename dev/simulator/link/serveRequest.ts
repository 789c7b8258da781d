import type { IncomingMessage, ServerResponse } from 'node:http';

import { createRefusalResponse, handleRequest, type ModuleResponse } from '../api/handleRequest';
import type { SimulatedCrane } from '../crane';
import type { Exchange, LinkContext } from './linkContext';
import type { ConnectionLoss, RequestFault } from './linkFaults';

const chunkIntervalMs = 100;

interface Payload {
  status: number;
  contentType: string;
  bytes: Buffer;
}

function encodeResponse(
  { status, body }: ModuleResponse,
  fault: RequestFault | undefined,
): Payload {
  const contentType = 'application/json';
  if (fault?.type === 'corruptResponse') {
    return { status: 200, contentType, bytes: Buffer.from(fault.bodyText) };
  }
  if (!Buffer.isBuffer(body)) {
    return { status, contentType, bytes: Buffer.from(JSON.stringify(body) ?? '') };
  }
  const bytes = fault?.type === 'truncatedResponse' ? body.subarray(0, body.length / 2) : body;
  return { status, contentType: 'application/octet-stream', bytes };
}

function sendPayload(
  context: LinkContext,
  exchange: Exchange,
  response: ServerResponse,
  payload: Payload,
): void {
  const { request } = exchange;
  const { status, contentType, bytes } = payload;
  const contentHeaders =
    status === 204 ? {} : { 'Content-Type': contentType, 'Content-Length': bytes.length };
  response.writeHead(status, { 'Cache-Control': 'no-store', ...contentHeaders });

  function sendChunk(): void {
    const chunkSize = Math.ceil(
      (context.faults.conditions.bytesPerSecond * chunkIntervalMs) / 1000,
    );
    const chunk = bytes.subarray(request.bytesSent, request.bytesSent + chunkSize);
    request.bytesSent += chunk.length;
    if (request.bytesSent < bytes.length) {
      response.write(chunk);
      exchange.continueAfter(chunkIntervalMs, sendChunk);
      return;
    }
    response.end(chunk);
    request.wasResponseSent = true;
    exchange.finishExchange();
  }
  sendChunk();
}

function loseConnection(context: LinkContext, exchange: Exchange, effect: ConnectionLoss): void {
  if (effect === 'wifiLoss') context.wifi.leaveNetwork();
  if (effect === 'connectionReset') exchange.destroyConnection();
  if (effect === 'silence') context.faults.controls.setTrafficDropped(true);
  exchange.holdRequest();
}

function answerRequest(
  context: LinkContext,
  exchange: Exchange,
  crane: SimulatedCrane,
  response: ServerResponse,
): void {
  const { request } = exchange;
  const fault = context.faults.takeFault(request);
  if (fault?.type === 'connectionLoss' && fault.moment === 'before') {
    exchange.logRequest();
    loseConnection(context, exchange, fault.effect);
    return;
  }

  const result =
    fault?.type === 'refusal'
      ? createRefusalResponse({ code: fault.code, message: `Injected refusal of ${request.path}` })
      : handleRequest(crane.module, request);
  request.status = result.status;
  request.responseBody = Buffer.isBuffer(result.body) ? undefined : result.body;
  exchange.logRequest();

  if (fault?.type === 'connectionLoss') loseConnection(context, exchange, fault.effect);
  else if (fault?.type === 'lostResponse') exchange.holdRequest();
  else {
    // The module answers before it restarts its network, so no latency may delay that answer.
    const latencyMs = result.restartsNetwork ? 0 : context.faults.conditions.latencyMs;
    exchange.continueAfter(latencyMs, () =>
      sendPayload(context, exchange, response, encodeResponse(result, fault)),
    );
  }
  if (result.restartsNetwork) crane.module.radio.restartNetwork();
}

export function serveRequest(
  context: LinkContext,
  message: IncomingMessage,
  body: unknown,
  response: ServerResponse,
): void {
  const exchange = context.openExchange(message, body);
  const { crane } = exchange;
  if (crane && context.isReachable(crane)) answerRequest(context, exchange, crane, response);
  else exchange.abandonRequest();
}
