import { SHOP_HOSTNAME } from "../support/chromium";
import { createScratchDatabase } from "../support/databases";
import { ServerProcess } from "../support/server-process";
import { seedDemoShop } from "./seed";

export type DemoServer = { server: ServerProcess; appUrl: string; dispose: () => Promise<void> };

/** Runs the production build on a scratch copy of the demo shop, with its clock set to `now`. */
export async function startDemoServer(now: number = Date.now()): Promise<DemoServer> {
  const database = await createScratchDatabase();
  await seedDemoShop(database.url, now);
  const server = await ServerProcess.create(database.url);
  await server.setClockOffset(now - Date.now());
  await server.start();
  return {
    server,
    appUrl: `http://${SHOP_HOSTNAME}:${server.port}/app/`,
    dispose: async () => {
      await server.dispose();
      await database.drop();
    },
  };
}
