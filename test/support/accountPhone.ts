import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { createSessionStore } from "@/entities/session/model/sessionStore";
import { createSignIn } from "@/features/sign-in/model/createSignIn";
import { nodeDevice } from "./nodeDevice.ts";
import { steeredNetwork } from "./steeredNetwork.ts";

export const someEmail = () => `${randomUUID()}@example.com`;

/** A phone that runs the app's session and sign-in without their screens. */
export function accountPhone(serverUrl) {
  const { deleteFiles, ...device } = nodeDevice();
  onTestFinished(deleteFiles);

  const phone = {
    ...device,
    network: steeredNetwork(serverUrl),
    browser: { returnUrl: "cubeslip://auth/callback", open: async () => null },
    /** As on iOS: the files go, and the secure store stays. */
    reinstall: deleteFiles,
    /** Each call is a new run of the app. */
    async start() {
      const sessions = createSessionStore(phone);
      await sessions.getState().restore();
      const signIn = createSignIn(phone, sessions);
      return { phone, signIn, app: sessions.getState, form: signIn.state.getState };
    },
  };
  return phone;
}
