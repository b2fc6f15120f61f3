import { DomainError, STATUS_BY_ERROR_CODE, type ErrorBody } from "@fournil/domain";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyError, FastifyInstance } from "fastify";
import pg from "pg";

const UNIQUE_VIOLATION = "23505";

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
  if (error.cause instanceof pg.DatabaseError && error.cause.code === UNIQUE_VIOLATION) {
    return { code: "duplicate", message: `A record violates ${error.cause.constraint}` };
  }

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: "too_large", message };
  if (statusCode === 429) return { code: "rate_limited", message };
  if (statusCode < 500) return { code: "invalid", message };
  return { code: "internal", message: "Internal server error" };
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const body = describeError(error);
    const statusCode = STATUS_BY_ERROR_CODE[body.code];
    // A DrizzleQueryError's own message lists the query's parameters, which can hold a PIN hash.
    if (statusCode >= 500)
      request.log.error(error instanceof DrizzleQueryError ? error.cause : error);
    return reply.status(statusCode).send(body);
  });
  app.setNotFoundHandler((request) => {
    throw new DomainError("not_found", `No route for ${request.method} ${request.url}`);
  });
}
