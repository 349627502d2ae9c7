export type * from "./camera";
export type * from "./motion";
export type * from "./services";
export type * from "./storage";
export { DeviceContext, useDevice } from "./useDevice";
