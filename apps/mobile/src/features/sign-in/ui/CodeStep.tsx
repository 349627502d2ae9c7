import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button, Text, TextField, useAnnouncement } from "@/shared/ui";
import { useSecondsUntil } from "../model/useSecondsUntil";
import { useSignIn } from "../model/useSignIn";
import { ProblemBanner } from "./ProblemBanner";

export function CodeStep() {
  const { state, typeCode, submitCode, sendCode, changeEmail } = useSignIn();
  const { email, code, fieldError, whyNotSent, resendAtMs, activity, problem } = useStore(state);
  const waitSeconds = useSecondsUntil(resendAtMs);
  const mustWait = waitSeconds > 0;
  const notSent = mustWait ? whyNotSent : undefined;
  useAnnouncement(notSent);
  return (
    <>
      {/* Above the field, where the keyboard cannot hide it. */}
      {notSent !== undefined && (
        <Text variant="detail" weight="semibold" color="warning">
          {notSent}
        </Text>
      )}
      <Text variant="detail" color="secondary">
        Enter the {notSent ? "latest" : "six-digit"} code that we sent to{" "}
        <Text variant="detail" weight="semibold">
          {email.trim()}
        </Text>
      </Text>
      <TextField
        label="Code"
        value={code}
        error={fieldError}
        spaced
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onChangeText={typeCode}
        onSubmitEditing={submitCode}
      />
      <ProblemBanner problem={problem} />
      <Button label="Sign in" busy={activity === "checkingCode"} onPress={submitCode} />
      <View style={styles.ways}>
        <Button
          label="Change email"
          kind="quiet"
          compact
          disabled={activity !== undefined}
          onPress={changeEmail}
          style={styles.way}
        />
        <Button
          label={mustWait ? `Resend in ${asMinutesAndSeconds(waitSeconds)}` : "Resend code"}
          kind="quiet"
          compact
          disabled={mustWait}
          busy={activity === "sendingCode"}
          onPress={sendCode}
          style={styles.way}
        />
      </View>
    </>
  );
}

function asMinutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

const styles = StyleSheet.create({
  ways: { flexDirection: "row", flexWrap: "wrap" },
  way: { flexGrow: 1, flexShrink: 1 },
});
