import type { FastifyInstance } from "fastify";

export type HttpRequest = {
  method: "GET" | "POST" | "PATCH";
  url: string;
  headers: Record<string, string>;
  body?: string;
};
export type Transport = (request: HttpRequest) => Promise<{ statusCode: number; body: string }>;

export function createFetchTransport(serverUrl: string): Transport {
  return async ({ url, ...request }) => {
    const response = await fetch(serverUrl + url, request);
    return { statusCode: response.status, body: await response.text() };
  };
}

export function createInjectTransport(app: FastifyInstance): Transport {
  return (request) => app.inject(request);
}
