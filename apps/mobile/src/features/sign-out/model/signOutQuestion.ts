import type { Question } from "@/shared/device";
import { counted } from "@/shared/lib/counts";

const ANSWERS = { confirmLabel: "Sign out", cancelLabel: "Stay signed in" };

export function signOutQuestion(pendingCount: number, email: string): Question {
  if (pendingCount === 0) {
    return {
      title: "Sign out?",
      message: "No measurement is pending. You will need a connection to sign in again.",
      ...ANSWERS,
    };
  }
  return {
    title: `Sign out with ${counted(pendingCount, "measurement")} pending?`,
    message: `Pending work stays on this phone, hidden from other people. It syncs when you sign in here again as ${email}.`,
    ...ANSWERS,
  };
}
