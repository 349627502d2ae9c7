import { z } from "zod";
import { userSchema } from "../../account/accountSchemas.ts";

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: "Session" });

export type Session = z.infer<typeof sessionSchema>;
