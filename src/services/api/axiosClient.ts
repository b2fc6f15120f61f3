import {
  buildRoutePath,
  DEVICE_ID_HEADER,
  LIVE_PATH,
  ROUTES,
  type ErrorBody,
  type RouteName,
} from "@fournil/domain";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

import { createDomainError, UnreachableError, type ApiClient, type Connection } from "./apiClient";

const REQUEST_TIMEOUT_MS = 10_000;
/** The timeout covers the whole transfer, and a backup can be large. */
const FILE_TIMEOUT_MS = 300_000;

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function parseErrorBody(data: unknown): ErrorBody | null {
  try {
    const body = data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return typeof body.code === "string" && typeof body.message === "string" ? body : null;
  } catch {
    return null;
  }
}

function convertError(error: unknown): unknown {
  if (!axios.isAxiosError(error)) return error;
  const { response } = error;
  // A 4xx without an error body comes from something else, such as a router's own page.
  const body = response && response.status < 500 ? parseErrorBody(response.data) : null;
  return body ? createDomainError(body) : new UnreachableError(error.message, response?.status);
}

async function callRoute(
  { address, deviceId, token, timeoutMs = REQUEST_TIMEOUT_MS }: Connection,
  name: RouteName,
  request: object,
  config: AxiosRequestConfig = {},
): Promise<AxiosResponse> {
  const { params, query, body = {} }: RequestParts = request;
  const { method } = ROUTES[name];
  try {
    return await axios.request({
      baseURL: address,
      url: buildRoutePath(name, params),
      method,
      params: query,
      data: method === "GET" ? undefined : body,
      timeout: timeoutMs,
      ...config,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        [DEVICE_ID_HEADER]: deviceId,
        ...config.headers,
      },
    });
  } catch (error) {
    throw convertError(error);
  }
}

export const axiosClient: ApiClient = {
  async sendRequest(connection, name, request) {
    const { data, status } = await callRoute(connection, name, request);
    // A captive portal responds to any request with 200 and a page, which must not count as booked.
    if (typeof data !== "object") throw new UnreachableError("The response is not JSON", status);
    return data;
  },

  async uploadFile(connection, name, request, { bytes, contentType }) {
    const response = await callRoute(connection, name, request, {
      // axios sends a view's whole buffer, so the bytes are copied into one of their own.
      data: new Uint8Array(bytes).buffer,
      headers: { "Content-Type": contentType },
      timeout: FILE_TIMEOUT_MS,
    });
    return response.data;
  },

  async downloadFile(connection, name, request) {
    const { data, headers } = await callRoute(connection, name, request, {
      responseType: "arraybuffer",
      timeout: FILE_TIMEOUT_MS,
    });
    return {
      bytes: new Uint8Array(data),
      contentType: String(headers["content-type"]),
      fileName: /filename="?([^";]+)/.exec(headers["content-disposition"] ?? "")?.[1] ?? null,
    };
  },

  openLiveStream(address, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(address.replace(/^http/, "ws") + LIVE_PATH);
    socket.onopen = onOpen;
    socket.onmessage = (event) => onMessage(JSON.parse(event.data));
    socket.onclose = (event) => onClose(event.code);
    return {
      send: (message) => socket.send(JSON.stringify(message)),
      close() {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
