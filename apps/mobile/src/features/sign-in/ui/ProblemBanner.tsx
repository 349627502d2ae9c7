import { Banner } from "@/shared/ui";
import type { SignInProblem } from "../model/signInState";

/** Goes between a step's field and its button, which stay in view however large the text is. */
export function ProblemBanner({ problem }: { problem: SignInProblem | undefined }) {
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
