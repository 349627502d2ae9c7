import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { createSessionStore } from "@/entities/session/model/sessionStore";
import { SessionContext } from "@/entities/session/model/useSession";
import { SignInProvider } from "@/features/sign-in/ui/SignInProvider";
import { UnreadableSessionPage } from "@/pages/UnreadableSessionPage";
import { useDevice } from "@/shared/device";
import { onReturnToApp } from "@/shared/lib/onReturnToApp";
import { stylesFor } from "@/shared/theme";
import { useBundledFonts } from "@/shared/theme/useBundledFonts";
import { useStackOptions } from "./useStackOptions";

/** Shows the signed-in or the signed-out group of routes. */
export function RootStack() {
  const styles = useStyles();
  const device = useDevice();
  const [sessions] = useState(() => createSessionStore(device));
  const { status, session, restore } = useStore(sessions);
  const fontsReady = useBundledFonts();
  const stackOptions = useStackOptions();

  useEffect(() => void restore(), [restore]);
  // An app that started on a locked iPhone can read its tokens once it comes to the front.
  useEffect(() => (status === "ready" ? undefined : onReturnToApp(restore)), [status, restore]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      {fontsReady && status === "unreadable" && <UnreadableSessionPage sessions={sessions} />}
      {fontsReady && status === "ready" && (
        <SessionContext value={sessions}>
          <SignInProvider>
            <Stack screenOptions={stackOptions}>
              <Stack.Protected guard={session !== null}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
              <Stack.Protected guard={session === null}>
                <Stack.Screen name="(signed-out)/sign-in" />
              </Stack.Protected>
            </Stack>
          </SignInProvider>
        </SessionContext>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = stylesFor((colors) => ({ root: { flex: 1, backgroundColor: colors.page } }));
