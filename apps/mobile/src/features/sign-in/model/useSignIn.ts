import { requiredContext } from "@/shared/lib/requiredContext";
import type { SignIn } from "./createSignIn";

export const [SignInContext, useSignIn] = requiredContext<SignIn>("SignInContext");
