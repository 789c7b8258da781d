import type { IncomingMessage } from 'node:http';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text || undefined;
  }
}

/** A body that is not JSON is passed as its text, which no request schema accepts. */
export function readJsonBody(message: IncomingMessage, onBody: (body: unknown) => void): void {
  const chunks: Buffer[] = [];
  message.on('data', (chunk: Buffer) => chunks.push(chunk));
  message.on('end', () => onBody(parseJson(Buffer.concat(chunks).toString())));
}
