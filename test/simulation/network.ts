import { setImmediate as untilAllWait } from "node:timers/promises";
import { AxiosError } from "axios";
import { Refusal } from "../fake-server/refusal.ts";

/** Of the dropped messages, those that the phone sees as a server error rather than as silence. */
const SERVER_ERROR_PERCENT = 25;
const SERVER_ERROR = new Refusal("internal", "Something went wrong on the server.");

/** Holds every request and every answer in flight until the simulation delivers or drops it. */
export function simulatedNetwork(api, dice) {
  const inFlight = [];
  const travel = () => new Promise((arrive, drop) => inFlight.push({ arrive, drop }));

  async function exchange(config) {
    await travel();
    const answer = await api.answer({
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params,
      accessToken: config.headers.Authorization?.replace("Bearer ", ""),
      body: config.data && Buffer.from(config.data),
    });
    await travel();
    return answer;
  }

  /** An axios adapter. A request that its phone has given up on can still reach the server. */
  async function adapter(config) {
    const { status, json, jpeg, etag } = await new Promise((resolve, reject) => {
      const fail = () => reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config));
      const drop = () => (dice.percent(SERVER_ERROR_PERCENT) ? resolve(SERVER_ERROR) : fail());
      config.signal?.addEventListener("abort", fail);
      exchange(config)
        .then(resolve, drop)
        .finally(() => config.signal?.removeEventListener("abort", fail));
    });
    const text = config.method === "head" ? "" : (JSON.stringify(json) ?? "");
    const data = config.responseType === "arraybuffer" ? (jpeg ?? Buffer.from(text)) : text;
    const response = { status, data, headers: { etag }, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  /** Moves up to `count` messages, in any order, and lets the phones act on each. */
  async function deliver({ count, dropPercent }) {
    await untilAllWait();
    for (let moved = 0; moved < count && inFlight.length > 0; moved++) {
      const [message] = inFlight.splice(dice.below(inFlight.length), 1);
      if (dice.percent(dropPercent)) message.drop();
      else message.arrive();
      await untilAllWait();
    }
  }

  return { adapter, deliver };
}
