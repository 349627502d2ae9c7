import type { StoreApi } from "zustand";
import type { SessionStore } from "@/entities/session/model/sessionStore";
import { failureOf, type Http } from "@/shared/api";
import type { DeviceServices } from "@/shared/device";
import type { Provider } from "../api/providerPage";

export interface SignInProblem {
  title: string;
  message?: string;
  retry: () => Promise<void>;
}

type Activity = "sendingCode" | "checkingCode" | Provider | "redeeming";

export interface SignInState {
  step: "email" | "code";
  email: string;
  code: string;
  /** What is wrong with this step's one field. */
  fieldError?: string;
  /** Why the server sent no new code when last asked. */
  whyNotSent?: string;
  resendAtMs: number;
  activity?: Activity;
  problem?: SignInProblem;
  providers: Provider[];
  listingProblem?: SignInProblem;
}

export interface SignInParts {
  state: StoreApi<SignInState>;
  sessions: SessionStore;
  device: Pick<DeviceServices, "secrets" | "crypto" | "network" | "browser">;
  http: Http;
}

/** Shows `activity` while `work` runs, and its failure as a problem with Retry. */
export async function attempt(
  state: SignInParts["state"],
  activity: Activity,
  work: () => Promise<void>,
): Promise<void> {
  state.setState({ activity, problem: undefined, fieldError: undefined });
  try {
    await work();
  } catch (error) {
    state.setState({ problem: problemOf(error, () => attempt(state, activity, work)) });
  } finally {
    if (state.getState().activity === activity) state.setState({ activity: undefined });
  }
}

export function problemOf(error: unknown, retry: SignInProblem["retry"]): SignInProblem {
  const { kind, message } = failureOf(error);
  return kind === "unreachable"
    ? { title: "Sign-in is unavailable", message, retry }
    : { title: message, retry };
}
