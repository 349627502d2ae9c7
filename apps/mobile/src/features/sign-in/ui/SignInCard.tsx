import { space } from "@cubeslip/design-tokens";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Card, LoadingState } from "@/shared/ui";
import { useSignIn } from "../model/useSignIn";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { ProviderButtons } from "./ProviderButtons";

export function SignInCard() {
  const { step, activity } = useStore(useSignIn().state);

  if (activity === "redeeming") {
    return (
      <Card title="Signing you in…" style={styles.card}>
        <LoadingState />
      </Card>
    );
  }
  if (step === "code") {
    return (
      <Card title="Check your email" style={styles.card}>
        <CodeStep />
      </Card>
    );
  }
  return (
    <Card title="Sign in or create an account" style={styles.card}>
      <EmailStep />
      <ProviderButtons />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter } });
