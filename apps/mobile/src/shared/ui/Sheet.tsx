import { radius, size, space } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { stylesFor } from "@/shared/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { BarTextLimit, BarTextScaleContext } from "./textScale";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          onPress={() => onClose()}
          style={[styles.outside, { marginTop: insets.top }]}
        />
        {/* A sheet has room for full-size text, even when it is opened from a bar. */}
        <BarTextScaleContext value={null}>
          <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <BarTextLimit>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
              </BarTextLimit>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer !== undefined && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </View>
        </BarTextScaleContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = stylesFor((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: size.target },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.summary,
    borderTopRightRadius: radius.summary,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.sm,
    paddingLeft: space.gutter,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  footer: { paddingTop: space.sm },
}));
