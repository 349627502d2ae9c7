import { space } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { useColors } from "@/shared/theme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface Props<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its loading or error state. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

export function LoadingState() {
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  );
}

export function Spinner() {
  return <ActivityIndicator aria-label="Loading" size="large" color={useColors().accent} />;
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

/** Scrolls by itself, since it also stands in for lists, forms and whole screens. */
export function ErrorState({
  title = "Something went wrong",
  message = "This could not be shown. Your saved measurements are not affected.",
  onRetry,
}: ErrorStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.failure}
    >
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <Button label="Retry" kind="secondary" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1 },
  loading: { flexGrow: 1, justifyContent: "center", padding: space.xxl },
});
