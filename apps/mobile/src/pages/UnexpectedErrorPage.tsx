import type { ErrorBoundaryProps } from "expo-router";
import { SafeAreaView } from "react-native-safe-area-context";
import { stylesFor } from "@/shared/theme";
import { ErrorState } from "@/shared/ui";

/** Stands in for the whole app after an error that nothing handled. Retry starts the app afresh. */
export function UnexpectedErrorPage({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ErrorState onRetry={retry} />
    </SafeAreaView>
  );
}

const useStyles = stylesFor((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
