import type { AxiosRequestConfig } from "axios";
import type { Bytes } from "@/shared/device";
import type { Http } from "./http";

/** orval types a JPEG as a Blob, which a phone cannot make from bytes. It looks for this name. */
export type BodyType<Body> = Body extends Blob ? Bytes : Body;

/** Sends a generated call, and gives the body of its answer. */
export async function sendCall<Answer>(
  call: AxiosRequestConfig,
  http: Http,
): Promise<BodyType<Answer>> {
  const wantsBytes = call.responseType === "blob";
  const { data } = await http({
    ...call,
    // Given a view, axios would send the whole buffer behind it.
    data: call.data instanceof Uint8Array ? new Uint8Array(call.data).buffer : call.data,
    responseType: wantsBytes ? "arraybuffer" : undefined,
  });
  return wantsBytes ? (new Uint8Array(data) as BodyType<Answer>) : data;
}
