import type { Http } from "@/shared/api";

// Lets 300 KB through at 20 kbit/s, where the usual time-out would fail on every try.
const LARGE_BODY_TIME_OUT_MS = 120_000;

export function cancelledBy(signal: AbortSignal, http: Http): Http {
  return (request) => http({ ...request, signal });
}

export function forLargeBody(http: Http): Http {
  return (request) => http({ ...request, timeout: LARGE_BODY_TIME_OUT_MS });
}

/** Asks with HEAD, whose ETag is the stored JPEG's hash. */
export async function serverHasSnapshot(measurementId: string, snapshotRef: string, http: Http) {
  const { headers } = await http({
    method: "HEAD",
    url: `/media/${measurementId}`,
    // A HEAD's refusal has no body to give its reason. The upload that follows will get one.
    validateStatus: () => true,
  });
  return headers.etag === `"${snapshotRef}"`;
}
