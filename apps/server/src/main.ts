import { runProgram } from "./runProgram.ts";
import { readSettings } from "./settings.ts";
import { startServer } from "./startServer.ts";

await runProgram(async () => {
  // A signal can come twice, from the terminal and from npm, so the listeners stay on.
  const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const server = await startServer(readSettings(process.env), () => new Date());
  await stopSignal;
  await server.stop();
});
