import { createReadStream } from "node:fs";
import { requireFound } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { verifyPin } from "../auth/pins";
import { recordChange } from "../db/record-change";
import { addRoute } from "../http/add-route";

export function registerBackupRoutes(app: FastifyInstance): void {
  const { backups, database } = app;

  addRoute(app, "getBackupStatus", () => backups.getStatus());

  addRoute(app, "startBackup", async () => {
    void backups.runBackup();
    return {};
  });

  addRoute(app, "downloadBackup", async (request, reply) => {
    const { actor, params, body, now } = request;
    // Only a listed name reaches the file system.
    const available = await backups.store.listBackups(now);
    const backup = requireFound(
      available.find(({ fileName }) => fileName === params.fileName),
      `Backup ${params.fileName}`,
    );
    await verifyPin(database, actor, body.pin, request);
    await recordChange(database, request, {
      audit: [{ action: "backup_downloaded", after: backup }],
      events: [{ topic: "admin" }],
    });
    return reply
      .type("application/octet-stream")
      .header("content-length", backup.sizeBytes)
      .header("content-disposition", `attachment; filename="${backup.fileName}"`)
      .send(createReadStream(backups.store.getPath(backup.fileName)));
  });
}
