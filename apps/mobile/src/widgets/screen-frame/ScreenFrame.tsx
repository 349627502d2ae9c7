import { space, stroke } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { stylesFor } from "@/shared/theme";
import { TopBar, type TopBarProps } from "./TopBar";

interface Props extends Omit<TopBarProps, "title"> {
  /** Without one, the screen has no top bar. */
  title?: TopBarProps["title"];
  children: ReactNode;
  /** The sticky bar that holds the screen's main action. It stays above the keyboard. */
  actionBar?: ReactNode;
  /** For content that scrolls by itself or runs edge to edge: no scroll view and no gutter. */
  bare?: boolean;
}

export function ScreenFrame({ title, children, actionBar, bare, ...topBar }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Under a tab, the tab bar is what keeps clear of the home bar.
  const bottomInset = topBar.inTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && <TopBar title={title} {...topBar} />}
      {bare ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {actionBar ? (
        <View style={[styles.actionBar, { paddingBottom: space.md + bottomInset }]}>
          {actionBar}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = stylesFor((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.xs },
  actionBar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
