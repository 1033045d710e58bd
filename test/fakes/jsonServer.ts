import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../dev/addresses';

/** A local server that records each request and answers it with the result of the `respond` mock. */
export async function startJsonServer() {
  const requests = [];
  const respond = jest.fn<{ status?: number; body?: object }, []>();
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    const { status = 200, body = {} } = respond();
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;
  return { origin, requests, respond, close: () => once(server.close(), 'close') };
}
