import { StepAside } from "@/features/sign-in/ui/StepAside";

export function UnknownLinkPage() {
  return <StepAside />;
}
