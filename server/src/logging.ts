import type { FastifyError, FastifyServerOptions } from "fastify";

type LoggedError = { type: string; message: string; code: string; stack: string };

/** Drops every other property: PostgreSQL's `detail` can quote a whole row, PIN hash included. */
function serializeError({ name, message, code, stack = "" }: FastifyError): LoggedError {
  return { type: name, message, code, stack };
}

export function getLoggerOptions(level: string): FastifyServerOptions["logger"] {
  return { level, serializers: { err: serializeError } };
}
