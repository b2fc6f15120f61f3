import * as z from "zod";
import { deviceIdSchema } from "./fields";

/** A device authenticates with its first message, and acknowledges each `stock` change. */
export const liveClientMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("authenticate"),
    token: z.string().max(200),
    deviceId: deviceIdSchema,
  }),
  z.object({ type: z.literal("acknowledge") }),
]);

export type LiveClientMessage = z.infer<typeof liveClientMessageSchema>;
