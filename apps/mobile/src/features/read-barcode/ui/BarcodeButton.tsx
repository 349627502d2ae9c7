import { useState } from "react";
import { Keyboard } from "react-native";
import { IconButton } from "@/shared/ui";
import { BarcodeSheet } from "./BarcodeSheet";

export function BarcodeButton({ onRead }: { onRead: (reference: string) => void }) {
  const [reading, setReading] = useState(false);

  function startReading() {
    Keyboard.dismiss();
    setReading(true);
  }

  return (
    <>
      <IconButton
        icon="barcode-outline"
        color="accent"
        label="Read barcode"
        onPress={startReading}
      />
      {reading && <BarcodeSheet onRead={onRead} onClose={() => setReading(false)} />}
    </>
  );
}
