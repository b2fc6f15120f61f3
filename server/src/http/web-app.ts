import { extname } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const HASHED_FILE_PATTERN = /^(_expo|assets)\//;

export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDirectory, serve: false, preCompressed: true });
  const options = { config: { roles: "public" }, schema: { hide: true } } as const;

  app.get("/", options, (_request, reply) => reply.redirect("/app/"));
  app.get("/app", options, (_request, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/app/*", options, (request, reply) => {
    const path = request.params["*"];
    if (HASHED_FILE_PATTERN.test(path))
      return reply.sendFile(path, { maxAge: "1y", immutable: true });
    // A path with no extension is one of the app's own routes.
    return reply.sendFile(extname(path) ? path : "index.html");
  });
}
