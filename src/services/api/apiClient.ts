import {
  DomainError,
  type ErrorBody,
  type LiveClientMessage,
  type LiveServerMessage,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from "@fournil/domain";

export interface Connection {
  /** An origin, such as "http://192.168.1.20:4780". */
  address: string;
  deviceId?: string;
  token?: string | null;
  /** Overrides the default timeout. */
  timeoutMs?: number;
}

export interface FileContent {
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

export interface DownloadedFile extends FileContent {
  fileName: string | null;
}

export type UploadRequest<Name extends RouteName> = Omit<RouteRequest<Name>, "body">;

export interface LiveStreamHandlers {
  onOpen: () => void;
  onMessage: (message: LiveServerMessage) => void;
  onClose: (code: number) => void;
}

export interface LiveStream {
  send: (message: LiveClientMessage) => void;
  /** No handler is called after this. */
  close: () => void;
}

/** The transport. A call rejects with a DomainError (a refusal) or an UnreachableError. */
export interface ApiClient {
  sendRequest: <Name extends RouteName>(
    connection: Connection,
    name: Name,
    request: RouteRequest<Name>,
  ) => Promise<RouteResponse<Name>>;
  uploadFile: <Name extends RouteName>(
    connection: Connection,
    name: Name,
    request: UploadRequest<Name>,
    file: FileContent,
  ) => Promise<RouteResponse<Name>>;
  downloadFile: <Name extends RouteName>(
    connection: Connection,
    name: Name,
    request: RouteRequest<Name>,
  ) => Promise<DownloadedFile>;
  openLiveStream: (address: string, handlers: LiveStreamHandlers) => LiveStream;
}

/** No response, or one that is not a refusal. A write may or may not have been committed. */
export class UnreachableError extends Error {
  /** The HTTP status, or null when there was no response. */
  readonly status: number | null;

  constructor(message: string, status: number | null = null) {
    super(message);
    this.name = "UnreachableError";
    this.status = status;
  }
}

/** True for HTTP 500: the server is up, and failed on this one request. */
export function isInternalServerError(error: unknown): boolean {
  return error instanceof UnreachableError && error.status === 500;
}

export function isLinkError(error: unknown): boolean {
  return error instanceof UnreachableError && !isInternalServerError(error);
}

export function createDomainError({ code, message, ...details }: ErrorBody): DomainError {
  return new DomainError(code, message, details);
}
