import { requiredContext } from "@/shared/lib/requiredContext";
import type { DeviceServices } from "./services";

export const [DeviceContext, useDevice] = requiredContext<DeviceServices>("DeviceContext");
