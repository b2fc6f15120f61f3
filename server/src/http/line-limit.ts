import { DomainError, LIMITS } from "@fournil/domain";
import type { FastifyInstance } from "fastify";

function isJsonObject(body: unknown): body is Record<string, unknown> {
  return body instanceof Object && Object.getPrototypeOf(body) === Object.prototype;
}

/**
 * Refuses an oversized array before validation. Zod checks each item before the length, which
 * would block the process for seconds on the million items that fit in a body.
 */
export function registerLineLimit(app: FastifyInstance): void {
  app.addHook("preValidation", async ({ body }) => {
    if (!isJsonObject(body)) return;
    for (const [field, value] of Object.entries(body)) {
      if (Array.isArray(value) && value.length > LIMITS.lineCount) {
        throw new DomainError("invalid", `${field} has over ${LIMITS.lineCount} items`, { field });
      }
    }
  });
}
