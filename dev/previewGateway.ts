import { fastifyHttpProxy } from "@fastify/http-proxy";
import { fastify } from "fastify";
import { launchChromium } from "./chromium.ts";

interface Addresses {
  port: number;
  apiUrl: string;
  metroUrl: string;
}

/** Serves the preview and the API from one origin, so that the server needs no CORS for it. */
export async function startPreviewGateway({ port, apiUrl, metroUrl }: Addresses) {
  const gateway = fastify({ forceCloseConnections: true, bodyLimit: 100_000_000 });
  await gateway.register(fastifyHttpProxy, { prefix: "/api", upstream: apiUrl });
  await gateway.register(fastifyHttpProxy, {
    upstream: metroUrl,
    websocket: true,
    // No time limit, since a first bundle takes minutes. No kept connections, since Metro times
    // them out when it has been busy, with their requests unread.
    undici: { headersTimeout: 0, pipelining: 0 },
  });

  // Plays the phone's PDF printer.
  gateway.post<{ Body: string }>("/print", async (request) => {
    const browser = await launchChromium();
    try {
      const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
      await page.setContent(request.body);
      return await page.pdf({ format: "Letter" });
    } finally {
      await browser.close();
    }
  });

  const url = await gateway.listen({ port, host: "127.0.0.1" });
  return { url, close: () => gateway.close() };
}
