import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Starts a loopback server that records each request and answers it with its current `handleRequest`. */
export async function startHttpServer() {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    stub.requests.push({ method, url, contentType: headers['content-type'], body: await text(request) });
    stub.handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stub = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    handleRequest: (response) => response.writeHead(404).end(),
    respondWith(status, body) {
      stub.handleRequest = (response) =>
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return stub;
}

export const STALLED_RESPONSES = [
  ['before the headers', () => {}],
  ['inside the body', (response) => response.writeHead(200).write(' ')],
];
