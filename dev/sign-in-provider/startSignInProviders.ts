import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Provider } from "oidc-provider";
import { playApple, playGoogle } from "./roles.ts";

interface Options {
  /** The API server's PUBLIC_URL, to which the providers send people back. */
  publicUrl: string;
  /** The address to listen on. A phone's browser needs the computer's LAN address. */
  host?: string;
}

/** Starts local stand-ins for Google and Apple, each on a free port. */
export async function startSignInProviders({ publicUrl, host = "127.0.0.1" }: Options) {
  const google = await serve(host, (issuer) => playGoogle(issuer, publicUrl));
  const apple = await serve(host, (issuer) => playApple(issuer, publicUrl));

  return {
    /** The server settings that point at them. */
    settings: { ...google.settings, ...apple.settings },
    apple: apple.provider,
    async close(): Promise<void> {
      await Promise.all([google.close(), apple.close()]);
    },
  };
}

// An issuer is an address, so the port must be known before the provider is made.
async function serve<Role extends { provider: Provider }>(
  host: string,
  play: (issuer: string) => Role,
) {
  const server = createServer().listen(0, host);
  await once(server, "listening");
  const role = play(`http://${host}:${(server.address() as AddressInfo).port}`);
  server.on("request", role.provider.callback());

  async function close() {
    server.close().closeAllConnections();
    await once(server, "close");
  }
  return { ...role, close };
}
