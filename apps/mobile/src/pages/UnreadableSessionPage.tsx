import type { SessionStore } from "@/entities/session/model/sessionStore";
import { Button, EmptyState } from "@/shared/ui";
import { ScreenFrame } from "@/widgets/screen-frame";

export function UnreadableSessionPage({ sessions }: { sessions: SessionStore }) {
  const { restore, giveUpRestoring } = sessions.getState();
  return (
    <ScreenFrame>
      <EmptyState
        icon="lock-closed-outline"
        title="Your sign-in could not be read"
        message="Unlock the phone and try again. Your measurements are safe."
      >
        <Button label="Retry" onPress={restore} />
        <Button label="Sign in again" kind="quiet" onPress={giveUpRestoring} />
      </EmptyState>
    </ScreenFrame>
  );
}
