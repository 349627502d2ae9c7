import { failureOf, startSignIn, verifySignIn, type ApiFailureCode } from "@/shared/api";
import { attempt, type SignInParts } from "./signInState";
import { CODE_LENGTH, digitsOfCode } from "./typedCode";

const FAULTS_OF_THE_FIELD: ApiFailureCode[] = ["invalid_request", "wrong_code", "code_expired"];

/** Sign-in by emailed code. The server cleans and checks both fields, and words their errors. */
export function emailSignIn({ state, sessions, http }: SignInParts) {
  const { getState, setState } = state;

  function showAtField(error: unknown) {
    const failure = failureOf(error);
    if (failure.kind !== "refused" || !FAULTS_OF_THE_FIELD.includes(failure.code)) throw error;
    setState({ fieldError: failure.message });
  }

  function askForCode(resendAfterSeconds: number, whyNotSent?: string) {
    setState({ step: "code", whyNotSent, resendAtMs: Date.now() + resendAfterSeconds * 1000 });
  }

  async function requestCode() {
    try {
      const { resendAfterSeconds } = await startSignIn({ email: getState().email }, http);
      setState({ code: "" });
      askForCode(resendAfterSeconds);
    } catch (error) {
      const failure = failureOf(error);
      // Someone who asks again too soon may hold a valid code, and needs a place to enter it.
      if (failure.kind === "refused" && failure.retryAfterSeconds) {
        askForCode(failure.retryAfterSeconds, failure.message);
      } else {
        showAtField(error);
      }
    }
  }

  function tradeCodeForSession() {
    const { email, code } = getState();
    return verifySignIn({ email, code }, http).then(sessions.getState().begin, showAtField);
  }

  async function sendCode() {
    if (!getState().activity) await attempt(state, "sendingCode", requestCode);
  }

  async function submitCode() {
    if (!getState().activity) await attempt(state, "checkingCode", tradeCodeForSession);
  }

  function typeEmail(email: string) {
    // The code step must name the address that the code went to.
    if (getState().activity !== "sendingCode") setState({ email, fieldError: undefined });
  }

  async function typeCode(text: string) {
    const { code: before, fieldError } = getState();
    // Typing, pasting or autofill after a refused code starts afresh.
    const followsRefused = fieldError && before.length === CODE_LENGTH && text.startsWith(before);
    const code = digitsOfCode(followsRefused ? text.slice(CODE_LENGTH) : text);
    setState({ code, fieldError: undefined });
    if (code.length === CODE_LENGTH) await submitCode();
  }

  function changeEmail() {
    setState({ step: "email", code: "", fieldError: undefined, problem: undefined });
  }

  return { typeEmail, sendCode, typeCode, submitCode, changeEmail };
}
