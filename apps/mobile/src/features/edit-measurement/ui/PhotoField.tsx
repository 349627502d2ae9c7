import { size, space } from "@cubeslip/design-tokens";
import { Keyboard, StyleSheet, View } from "react-native";
import { SnapshotView } from "@/entities/snapshot/ui/SnapshotView";
import { useDevice } from "@/shared/device";
import { Button } from "@/shared/ui";
import { withPhoto } from "../model/fieldEdits";
import { scanAgain } from "../model/scanAgain";
import { scanClaims } from "../model/scanClaims";
import type { FormFields } from "../model/useFields";

const REMOVE_QUESTION = {
  title: "Remove the photo?",
  message: "A photo helps if a carrier disputes the class.",
  confirmLabel: "Remove",
  cancelLabel: "Keep",
};

export function PhotoField({ form, onTakePhoto }: { form: FormFields; onTakePhoto: () => void }) {
  const { dialogs } = useDevice();
  const { snapshotRef, scan } = form.fields;
  const outline = scanClaims(scan).scan?.outline;

  function take() {
    Keyboard.dismiss();
    onTakePhoto();
  }

  async function remove() {
    if (await dialogs.confirm(REMOVE_QUESTION)) form.change((fields) => withPhoto(fields, null));
  }

  if (snapshotRef === null) {
    return (
      <Button label="Add a photo" icon="camera-outline" kind="secondary" compact onPress={take} />
    );
  }
  return (
    <>
      <SnapshotView snapshotRef={snapshotRef} outline={outline} maxHeight={size.illustration} />
      <View style={styles.buttons}>
        {/* A plain photo in a scan's place would lose the measured box. */}
        <Button
          label={outline ? "Scan again" : "Retake photo"}
          kind="secondary"
          compact
          onPress={outline ? scanAgain : take}
          style={styles.button}
        />
        <Button
          label="Remove photo"
          kind="secondary"
          compact
          onPress={remove}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
