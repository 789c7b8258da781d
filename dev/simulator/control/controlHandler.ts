import { readFileSync } from 'node:fs';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { join } from 'node:path';

import { getRefusalStatus, RefusalError } from '../contract';
import type { SimulatedCrane } from '../crane';
import { faultCatalog } from '../data/faultCatalog';
import type { PhoneLink } from '../link/phoneLink';
import { readJsonBody } from '../readJsonBody';
import { craneActions, linkActions, wifiActions } from './controlActions';

interface ControlTargets {
  cranes: readonly SimulatedCrane[];
  link: PhoneLink;
}

const pageFiles: Record<string, { fileName: string; contentType: string }> = {
  '/': { fileName: 'index.html', contentType: 'text/html' },
  '/control.css': { fileName: 'control.css', contentType: 'text/css' },
  '/control.js': { fileName: 'control.js', contentType: 'text/javascript' },
};

function describeCrane(crane: SimulatedCrane) {
  const { fault, alarms } = crane.getActiveFaults();
  return {
    ...crane.getStatus(),
    ...crane.getAccessCodes(),
    wifiPassword: crane.getWifi().password,
    hasPower: crane.hasPower(),
    isRunning: crane.isRunning(),
    faultCode: fault?.code ?? null,
    alarmCodes: alarms.map((alarm) => alarm.code),
    signals: crane.getSignals(),
  };
}

function readResource({ cranes, link }: ControlTargets, path: string): unknown {
  if (path === '/wifi/networks') return link.scanNetworks();
  if (path === '/faults') return faultCatalog.map(({ code, kind, name }) => ({ code, kind, name }));
  if (path !== '/state') throw new RefusalError('NOT_FOUND', `No resource has path ${path}`);
  return {
    joinedSerial: link.getJoinedCrane()?.serial ?? null,
    ...link.getConditions(),
    cranes: cranes.map(describeCrane),
  };
}

function applyAction({ cranes, link }: ControlTargets, path: string, body: unknown): unknown {
  const [, scope, name = '', craneActionName = ''] = path.split('/');
  const crane = cranes.find(({ serial }) => serial === name);
  if (scope === 'wifi' && wifiActions[name]) return wifiActions[name](link, body);
  if (scope === 'link' && linkActions[name]) return linkActions[name](link, body);
  if (scope === 'cranes' && crane) {
    if (craneActionName === 'roam') return link.roamTo(crane);
    if (craneActions[craneActionName]) return craneActions[craneActionName](crane, body);
  }
  throw new RefusalError('NOT_FOUND', `No action has path ${path}`);
}

function sendText(
  response: ServerResponse,
  status: number,
  contentType: string,
  text: string,
): void {
  response.writeHead(status, {
    'Content-Type': `${contentType}; charset=utf-8`,
    'Cache-Control': 'no-store',
  });
  response.end(text);
}

function serveControlRequest(
  targets: ControlTargets,
  message: IncomingMessage,
  body: unknown,
  response: ServerResponse,
): void {
  const path = message.url?.split('?')[0] || '/';
  const pageFile = pageFiles[path];
  if (pageFile) {
    sendText(
      response,
      200,
      pageFile.contentType,
      readFileSync(join(__dirname, 'page', pageFile.fileName), 'utf8'),
    );
    return;
  }
  try {
    const result =
      message.method === 'POST' ? applyAction(targets, path, body) : readResource(targets, path);
    sendText(response, 200, 'application/json', JSON.stringify(result ?? {}));
  } catch (error) {
    const status = error instanceof RefusalError ? getRefusalStatus(error.refusal.code) : 409;
    const text = error instanceof Error ? error.message : String(error);
    sendText(response, status, 'application/json', JSON.stringify({ message: text }));
  }
}

/** The control page and its endpoints. Their URLs are relative, so any path prefix works. */
export function createControlHandler(targets: ControlTargets): RequestListener {
  return (message, response) =>
    readJsonBody(message, (body) => serveControlRequest(targets, message, body, response));
}
