export * from "./generated/client";
export { createHttp, type Http } from "./http";
export { failureOf, wasRefusedAs, type RequestFailure } from "./requestFailure";
export { createUserHttp, type Tokens } from "./userHttp";
