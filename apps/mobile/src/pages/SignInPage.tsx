import { Brand } from "@/features/sign-in/ui/Brand";
import { EndingNotice } from "@/features/sign-in/ui/EndingNotice";
import { SignInCard } from "@/features/sign-in/ui/SignInCard";
import { ScreenFrame } from "@/widgets/screen-frame";

export function SignInPage() {
  return (
    <ScreenFrame>
      <Brand />
      <EndingNotice />
      <SignInCard />
    </ScreenFrame>
  );
}
