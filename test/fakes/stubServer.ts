import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/addresses';

type Responder = (response: ServerResponse) => void;

export function respondWithStatus(status: number, body = {}, headers = {}): Responder {
  return (response) => {
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  };
}

/** A local HTTP server. Request number `n` is recorded and answered by `responders[n]`. */
export async function startStubServer() {
  const requests = [];
  const responders: Responder[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    responders[requests.length - 1](response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    origin: `http://${LOOPBACK_HOST}:${server.address().port}`,
    requests,
    responders,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
