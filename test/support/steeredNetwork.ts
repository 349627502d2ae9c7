import { AxiosError, getAdapter } from "axios";

/** A phone's link to a server, over real HTTP, on which a test can step in for a route. */
export function steeredNetwork(serverUrl) {
  const handlers = new Map();
  const requests = [];

  function adapter(request) {
    const route = `${request.method.toUpperCase()} ${request.url}`;
    const send = () => getAdapter("http")(request);
    const handle = handlers.get(route) ?? send;
    handlers.delete(route);
    requests.push({ route, ...request });
    return handle(request, send);
  }

  return {
    serverUrl,
    adapter,
    sentTo: (route) => requests.filter((request) => request.route === route),
    /** Gives the route's next request to `handle(request, send)`. */
    onNext: (route, handle) => void handlers.set(route, handle),
  };
}

export async function dropRequest(request) {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
}

export async function dropAnswer(request, send) {
  await send();
  return dropRequest(request);
}

export async function timeOut(request) {
  throw new AxiosError("timeout exceeded", AxiosError.ECONNABORTED, request);
}

/** Answers in the server's place, as a proxy or a Wi-Fi portal does. */
export function answerWith(status, body) {
  return async (request) => {
    const answer = { status, data: body, headers: {}, config: request };
    if (status < 400) return answer;
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, request, null, answer);
  };
}

export function refuseWith(status, code, message = "Refused.") {
  return answerWith(status, JSON.stringify({ code, message, requestId: "1" }));
}
