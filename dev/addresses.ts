import { networkInterfaces } from "node:os";
import getPort from "get-port";

const DEFAULT_PORTS = { API_PORT: 3000, MAILBOX_PORT: 1080, METRO_PORT: 8081, PREVIEW_PORT: 8090 };

/** The port that a setting names, or its default. Throws one line if it is taken. */
export async function claimPort(setting: keyof typeof DEFAULT_PORTS): Promise<number> {
  const port = Number(process.env[setting] || DEFAULT_PORTS[setting]);
  if ((await getPort({ port })) === port) return port;
  throw new Error(
    `Port ${port} is taken. Stop what is using it, or set ${setting} to a free port.`,
  );
}

/** Where a phone on the same network finds this computer. */
export function lanAddress(): string {
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal);
  return process.env.LAN_ADDRESS || (outward?.address ?? "127.0.0.1");
}
