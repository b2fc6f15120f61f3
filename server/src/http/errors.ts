import type { Socket } from "node:net";
import { DomainError, STATUS_BY_ERROR_CODE, type ErrorBody } from "@fournil/domain";
import type {
  ConnectionError,
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from "fastify";
import pg from "pg";
import { isDatabaseUnavailable, unwrapQueryError } from "../db/errors";

const UNIQUE_VIOLATION = "23505";
/** The SQLSTATE that the triggers on a closed session's records raise. */
const SESSION_CLOSED = "FN001";

function describeError(error: FastifyError): ErrorBody {
  if (error instanceof DomainError) return error.toBody();

  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".");
    return {
      code: "invalid",
      message: `${field || error.validationContext}: ${issue.message}`,
      field,
    };
  }

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: "too_large", message };
  if (statusCode === 429) return { code: "rate_limited", message };
  if (statusCode < 500) return { code: "invalid", message };

  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    if (cause.code === SESSION_CLOSED) return { code: "session_closed", message: cause.message };
    if (cause.code === UNIQUE_VIOLATION) {
      return { code: "duplicate", message: `A record violates ${cause.constraint}` };
    }
  }
  if (isDatabaseUnavailable(error)) return { code: "unavailable", message: "Database unavailable" };
  return { code: "internal", message: "Internal server error" };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = describeError(error);
  if (body.code === "internal") request.log.error(unwrapQueryError(error));
  if (body.code === "unavailable") request.log.warn(unwrapQueryError(error));
  void reply.status(STATUS_BY_ERROR_CODE[body.code]).send(body);
}

/** Answers a request that Node's HTTP parser rejected, for which there is no reply object. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  const body: ErrorBody = { code: "invalid", message: `Malformed HTTP request: ${error.code}` };
  // Any other code is a broken or stalled link. A 4xx would make the app give up a valid write.
  if (socket.writable && error.code?.startsWith("HPE_")) {
    socket.write(
      "HTTP/1.1 400 Bad Request\r\nConnection: close\r\nContent-Type: application/json\r\n\r\n" +
        JSON.stringify(body),
    );
  }
  socket.destroy();
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new DomainError("not_found", `No route for ${request.method} ${request.url}`);
  });
}
