import { useStore } from "zustand";
import { useSessionStore } from "@/entities/session/model/useSession";
import { Banner } from "@/shared/ui";
import { useSignIn } from "../model/useSignIn";

/** Says why the app is back at Sign-in, unless the person signed out. */
export function EndingNotice() {
  const { ending } = useStore(useSessionStore());
  const { step } = useStore(useSignIn().state);
  if (!ending || ending.reason === "signedOut" || step === "code") return null;
  return ending.reason === "expired" ? (
    <Banner
      tone="warning"
      title="Your sign-in has expired"
      message="Your measurements are safe on this phone. Sign in again to see and sync them."
    />
  ) : (
    <Banner
      tone="info"
      title="Account deleted"
      message={`The measurements and snapshots of ${ending.email} were removed from the server and from this phone.`}
    />
  );
}
