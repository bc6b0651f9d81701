import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOpenWeatherService } from '@/adapters/openweather/openweather-service';

export const API_KEY = 'test-api-key';

const servers: Server[] = [];

function stopServer(server: Server) {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}

afterEach(() => Promise.all(servers.splice(0).map(stopServer)));

export function sendJson(response: ServerResponse, body: unknown, status = 200) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Starts a loopback server for the current test, and returns the real client pointed at it. */
export async function startOpenWeatherServer(
  handleRequest: (response: ServerResponse, url: URL) => void,
  clientOptions: { apiVersion?: '3.0' | '4.0'; regionCode?: string | null } = {},
) {
  const requests: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    requests.push({ path: url.pathname, ...Object.fromEntries(url.searchParams) });
    handleRequest(response, url);
  });
  servers.push(server);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const service = createOpenWeatherService({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    apiKey: API_KEY,
    apiVersion: '4.0',
    regionCode: 'GB',
    ...clientOptions,
  });
  return { service, requests };
}
