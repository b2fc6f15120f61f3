import fastifyWebsocket from "@fastify/websocket";
import { LIVE_HEARTBEAT_INTERVAL_MS, LIVE_PATH } from "@fournil/domain";
import { liveClientMessageSchema } from "@fournil/domain/schemas";
import type { FastifyInstance } from "fastify";
import type { RawData, WebSocket } from "ws";
import { LiveConnections, TRY_AGAIN_LATER_CODE } from "./connections";
import { ChangeListener } from "./listener";
import type { Notification } from "./notification";

const MAX_MESSAGE_BYTES = 1_024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;

export async function registerLiveStream(app: FastifyInstance): Promise<void> {
  await app.register(fastifyWebsocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  const connections = new LiveConnections(app.database, app.clock);

  async function handleNotification({
    events,
    hasAccessChanged,
    createdAt,
  }: Notification): Promise<void> {
    app.clock.observeRecord(createdAt);
    if (hasAccessChanged) await connections.refreshCredentials();
    connections.broadcast(events);
  }

  async function handleMessage(socket: WebSocket, data: RawData): Promise<void> {
    const message = liveClientMessageSchema.parse(JSON.parse(data.toString()));
    if (message.type === "acknowledge") connections.markSeen(socket);
    else if (!listener.isListening) socket.close(TRY_AGAIN_LATER_CODE);
    else await connections.authenticate(socket, message.token, message.deviceId);
  }

  const listener = new ChangeListener(app.database, {
    onNotification: (notification) =>
      void handleNotification(notification).catch(() => connections.closeAll()),
    onConnect: () => connections.markChanged(),
    onDisconnect: () => connections.closeAll(),
  });
  await listener.start();

  const heartbeatTimer = setInterval(() => {
    connections.sendHeartbeats();
    connections.saveLastSeen().catch((error: unknown) => app.log.warn(error));
  }, LIVE_HEARTBEAT_INTERVAL_MS);
  app.addHook("onClose", async () => {
    clearInterval(heartbeatTimer);
    await listener.stop();
  });

  // A browser cannot set headers on a WebSocket, and a token stays out of URLs, so the upgrade is
  // public and the token comes in the first message.
  app.get(
    LIVE_PATH,
    { websocket: true, config: { roles: "public" }, schema: { hide: true } },
    (socket) => {
      const authenticationTimer = setTimeout(() => {
        if (!connections.isAuthenticated(socket)) socket.terminate();
      }, AUTHENTICATION_TIMEOUT_MS);
      socket.once("close", () => clearTimeout(authenticationTimer));
      socket.on(
        "message",
        (data) => void handleMessage(socket, data).catch(() => socket.terminate()),
      );
    },
  );
}
