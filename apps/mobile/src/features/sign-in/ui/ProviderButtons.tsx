import { space, stroke } from "@cubeslip/design-tokens";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useDevice } from "@/shared/device";
import { stylesFor } from "@/shared/theme";
import { Button, Text } from "@/shared/ui";
import { PROVIDER_NAMES } from "../model/providerWords";
import { useSignIn } from "../model/useSignIn";

/** A button for each provider that the server has settings for. */
export function ProviderButtons() {
  const styles = useStyles();
  const { network } = useDevice();
  const { state, loadProviders, continueWith } = useSignIn();
  const { providers, activity } = useStore(state);

  useEffect(() => {
    void loadProviders();
    return network.onChange(loadProviders);
  }, [network, loadProviders]);

  if (providers.length === 0) return null;
  return (
    <>
      <View style={styles.alternative}>
        <View style={styles.rule} />
        <Text variant="caption" color="muted">
          or
        </Text>
        <View style={styles.rule} />
      </View>
      {providers.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          kind="secondary"
          icon={`logo-${provider}`}
          busy={activity === provider}
          onPress={() => continueWith(provider)}
        />
      ))}
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  alternative: { flexDirection: "row", alignItems: "center", gap: space.md },
  rule: { flex: 1, height: stroke.hairline, backgroundColor: colors.hairline },
}));
