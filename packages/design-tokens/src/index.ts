export * from "./brandMark.ts";
export * from "./colors.ts";
export * from "./metrics.ts";
export * from "./typography.ts";
