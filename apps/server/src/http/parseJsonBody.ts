import { ApiFailure } from "./failure.ts";

// A push of 1,000 scanned records is 6 levels deep and holds about 60,000 values.
const MAX_DEPTH = 32;
const MAX_VALUES = 100_000;

// Fatal, or text in another encoding would be stored with its accents lost.
const utf8 = new TextDecoder("utf-8", { fatal: true });

export function parseJsonBody(body: Uint8Array): unknown {
  try {
    const json = utf8.decode(body);
    refuseCostlyShape(json);
    return JSON.parse(json);
  } catch (error) {
    if (error instanceof ApiFailure) throw error;
    throw new ApiFailure("invalid_request", "The body must be JSON, in UTF-8 and not compressed.");
  }
}

// JSON.parse has no limits, and a few megabytes of brackets would stall every other request.
function refuseCostlyShape(json: string): void {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    switch (json[at]) {
      case '"':
        at = closingQuoteAt(json, at);
        break;
      case "[":
      case "{":
        depth++;
        values++;
        break;
      case "]":
      case "}":
        depth--;
        break;
      case ",":
        values++;
    }
    if (depth > MAX_DEPTH) {
      throw new ApiFailure("too_large", `JSON may be nested at most ${MAX_DEPTH} levels deep.`);
    }
    if (values > MAX_VALUES) {
      throw new ApiFailure("too_large", `JSON may hold at most ${MAX_VALUES} values.`);
    }
  }
}

function closingQuoteAt(json: string, openingQuoteAt: number): number {
  let at = openingQuoteAt + 1;
  while (at < json.length && json[at] !== '"') at += json[at] === "\\" ? 2 : 1;
  return at;
}
