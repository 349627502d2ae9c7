import { space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { Brand } from "@/features/sign-in/ui/Brand";
import { EndingNotice } from "@/features/sign-in/ui/EndingNotice";
import { SignInCard } from "@/features/sign-in/ui/SignInCard";
import { ScreenFrame } from "@/widgets/screen-frame";

export function SignInPage() {
  return (
    <ScreenFrame>
      <View style={styles.centered}>
        <Brand />
        <EndingNotice />
        <SignInCard />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center", gap: space.md },
});
