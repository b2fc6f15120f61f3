// Preloaded into a server under test, so that its parent process can set the system's time.
const readRealTime = Date.now;
let offset = Number(process.env.CLOCK_OFFSET_MS ?? 0);
Date.now = () => readRealTime() + offset;

process.on("message", (message) => {
  offset = message.clockOffsetMs;
  process.send("applied");
});
process.on("disconnect", () => process.exit());
process.channel?.unref();
