import { Button, EmptyState } from "@/shared/ui";
import type { SessionStore } from "../model/sessionStore";

export function UnreadableSession({ sessions }: { sessions: SessionStore }) {
  const { restore, giveUpRestoring } = sessions.getState();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Your sign-in could not be read"
      message="Unlock the phone and try again. Your measurements are safe."
    >
      <Button label="Retry" onPress={restore} />
      <Button label="Sign in again" kind="quiet" onPress={giveUpRestoring} />
    </EmptyState>
  );
}
