import { createStore } from "zustand";
import type { SessionStore } from "@/entities/session/model/sessionStore";
import { createHttp } from "@/shared/api";
import { emailSignIn } from "./emailSignIn";
import { providerSignIn } from "./providerSignIn";
import type { SignInParts, SignInState } from "./signInState";

export type SignIn = ReturnType<typeof createSignIn>;

export function createSignIn(device: SignInParts["device"], sessions: SessionStore, email = "") {
  const state = createStore<SignInState>(() => ({
    step: "email",
    email,
    code: "",
    resendAtMs: 0,
    providers: [],
  }));
  const parts = { state, sessions, device, http: createHttp(device.network) };
  return { state, ...emailSignIn(parts), ...providerSignIn(parts) };
}
