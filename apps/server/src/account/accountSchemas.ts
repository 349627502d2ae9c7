import { userDefaultsSchema } from "@cubeslip/freight";
import { z } from "zod";

export const defaultsSchema = userDefaultsSchema.meta({ id: "UserDefaults" });

export const userSchema = z
  .object({ id: z.string(), email: z.string(), createdAt: z.iso.datetime() })
  .extend(userDefaultsSchema.shape)
  .meta({ id: "User" });

export type User = z.infer<typeof userSchema>;
