import { useState, type ComponentProps } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/shared/ui";
import { SharePanel } from "./SharePanel";

interface Props extends Pick<ComponentProps<typeof SharePanel>, "subject"> {
  style?: StyleProp<ViewStyle>;
}

export function ShareButton({ subject, style }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Share" icon="share-outline" onPress={() => setOpen(true)} style={style} />
      {isOpen && <SharePanel subject={subject} onClose={() => setOpen(false)} />}
    </>
  );
}
