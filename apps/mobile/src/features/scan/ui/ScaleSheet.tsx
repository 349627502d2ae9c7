import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftLengthUnit } from "@/entities/draft/model/useDraft";
import { SCALE_NAMES } from "@/entities/measurement/model/captureWords";
import { useDevice } from "@/shared/device";
import { Button, Chip, ChipGroup, Sheet, Text } from "@/shared/ui";
import { scaleHint } from "../model/prompts";
import { choiceOf, scaleFormOf, type ScaleForm } from "../model/scaleForm";
import { useChooseScale } from "../model/useChooseScale";
import { useScanState } from "../model/useScan";
import { ScaleDetails } from "./ScaleDetails";

const KIND_ROWS = [
  ["pallet", "sheet"],
  ["edge", "phoneHeight"],
] as const;

const DROP_UNFINISHED_SCALE = {
  title: "Leave the scale as it was?",
  message: "What you typed is not a complete scale yet.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

export function ScaleSheet({ onClose }: { onClose: () => void }) {
  const { dialogs, system } = useDevice();
  const unit = useDraftLengthUnit();
  const current = useScanState((state) => state.choice);
  const phoneHeight = useScanState((state) => state.phoneHeight);
  const chooseScale = useChooseScale();
  const [form, setForm] = useState(() => scaleFormOf(current, unit, system.decimalMark));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const choice = choiceOf(form, unit, system.decimalMark);

  function change(part: Partial<ScaleForm>) {
    setForm((before) => ({ ...before, ...part }));
    setWasSubmitted(false);
  }

  function submit() {
    if (!choice) return setWasSubmitted(true);
    chooseScale(choice);
    onClose();
  }

  async function leave() {
    if (choice) return submit();
    const hasText = [form.palletLength, form.palletWidth, form.edgeLength].some(Boolean);
    if (!hasText || (await dialogs.confirm(DROP_UNFINISHED_SCALE))) onClose();
  }

  return (
    <Sheet
      title="What gives the scale?"
      onClose={() => void leave()}
      footer={<Button label="Done" onPress={submit} />}
    >
      {KIND_ROWS.map((kinds) => (
        <ChipGroup key={kinds[0]}>
          {kinds.map((kind) => (
            <View key={kind} style={styles.half}>
              <Chip
                fillsRow
                label={SCALE_NAMES[kind]}
                selected={kind === form.kind}
                onPress={() => change({ kind })}
              />
            </View>
          ))}
        </ChipGroup>
      ))}
      <Text variant="detail" color="secondary">
        {scaleHint(form.kind, phoneHeight)}
      </Text>
      <ScaleDetails form={form} wasSubmitted={wasSubmitted} onChange={change} onSubmit={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
