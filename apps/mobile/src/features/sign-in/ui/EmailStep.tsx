import { useStore } from "zustand";
import { Button, TextField } from "@/shared/ui";
import { useSignIn } from "../model/useSignIn";
import { ProblemBanner } from "./ProblemBanner";

export function EmailStep() {
  const { state, typeEmail, sendCode } = useSignIn();
  const { email, fieldError, activity, problem, listingProblem } = useStore(state);
  return (
    <>
      <TextField
        label="Email"
        hint="No password: we send you a six-digit code."
        value={email}
        error={fieldError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={typeEmail}
        onSubmitEditing={sendCode}
      />
      <ProblemBanner problem={activity ? undefined : (problem ?? listingProblem)} />
      <Button label="Send code" busy={activity === "sendingCode"} onPress={sendCode} />
    </>
  );
}
