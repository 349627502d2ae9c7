import { space } from "@cubeslip/design-tokens";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Banner, Card, LoadingState } from "@/shared/ui";
import type { SignInProblem } from "../model/signInState";
import { useSignIn } from "../model/useSignIn";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { ProviderButtons } from "./ProviderButtons";

export function SignInCard() {
  const { step, activity, problem, listingProblem } = useStore(useSignIn().state);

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
        <ProblemBanner problem={problem} />
        <CodeStep />
      </Card>
    );
  }
  return (
    <Card title="Sign in or create an account" style={styles.card}>
      <ProblemBanner problem={activity ? undefined : (problem ?? listingProblem)} />
      <EmailStep />
      <ProviderButtons />
    </Card>
  );
}

function ProblemBanner({ problem }: { problem: SignInProblem | undefined }) {
  if (!problem) return null;
  const { title, message, retry } = problem;

  return (
    <Banner
      tone="danger"
      title={title}
      message={message}
      action={{ label: "Retry", onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter } });
