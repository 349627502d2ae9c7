import { radius, space, stroke } from "@cubeslip/design-tokens";
import { View, type ViewProps } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Text } from "./Text";

interface Props extends ViewProps {
  title?: string;
}

export function Card({ title, children, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, style]}>
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
