import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/addresses';

type Responder = (response: ServerResponse) => void;

export function respondWithStatus(status: number, body = {}, headers = {}): Responder {
  return (response) => {
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  };
}

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  return respondWithStatus(200, {
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: 'assistant', content: null, refusal: null, ...message },
      },
    ],
  });
}

export function respondWithOutput(output: object): Responder {
  return respondWithMessage({ content: JSON.stringify(output) });
}

/** A local model server. Request number `n` is recorded and answered by `responders[n]`. */
export async function startChatCompletionsServer() {
  const requests = [];
  const responders: Responder[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await json(request) });
    responders[requests.length - 1](response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    baseUrl: `http://${LOOPBACK_HOST}:${server.address().port}/v1`,
    requests,
    responders,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
