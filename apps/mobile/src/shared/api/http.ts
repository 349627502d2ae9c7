import { create, type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { Network } from "@/shared/device";

// Android has no time-out of its own.
const TIME_OUT_MS = 30_000;

/** Carries a generated call to the server. An axios instance is one. */
export type Http = (request: AxiosRequestConfig) => Promise<AxiosResponse>;

export type ServerLink = Pick<Network, "serverUrl" | "adapter">;

/** For the calls that take no access token. */
export function createHttp({ serverUrl, adapter }: ServerLink, signal?: AbortSignal): Http {
  return create({
    baseURL: serverUrl,
    adapter,
    signal,
    timeout: TIME_OUT_MS,
    // A Wi-Fi portal's web page must fail, and not pass for the server's answer.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
}
