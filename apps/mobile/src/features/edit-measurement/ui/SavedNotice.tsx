import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import type { Measurement } from "@cubeslip/freight";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDraft } from "@/entities/draft/model/useDraft";
import { stylesFor } from "@/shared/theme";
import { Banner, useAnnouncement } from "@/shared/ui";

const SHOWN_MS = 4000;

/** Confirms "Save & next" over the title of whichever screen comes next. */
export function SavedNotice() {
  const previous = useDraft((state) => state.previous);
  return previous && <BriefNotice key={previous.id} saved={previous} />;
}

function BriefNotice({ saved }: { saved: Measurement }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(true);
  const title = `Saved as class ${saved.freightClass}`;
  useAnnouncement(title);

  useEffect(() => {
    const timer = setTimeout(() => setShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!shown) return null;
  return (
    <View style={[styles.notice, { top: insets.top }]}>
      <Banner tone="success" title={title} />
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  // Clear of the top bar's buttons.
  notice: {
    position: "absolute",
    left: size.target + space.sm,
    right: size.target + space.sm,
    marginTop: space.xs,
    borderRadius: radius.control,
    borderWidth: stroke.hairline,
    borderColor: colors.success,
    pointerEvents: "none",
  },
}));
