import { useMutation } from "@tanstack/react-query";
import { useDatabase } from "@/shared/storage";
import type { ScaleChoice } from "./scaleChoice";
import { rememberScale } from "./scanHabits";
import { useScan } from "./useScan";

/** Sets this scan's scale at once, and remembers it for the next in the background. */
export function useChooseScale(): (choice: ScaleChoice) => void {
  const db = useDatabase();
  const scan = useScan();
  const remembering = useMutation({
    mutationFn: (choice: ScaleChoice) => rememberScale(db, choice),
  });
  return (choice) => {
    scan.chooseScale(choice);
    remembering.mutate(choice);
  };
}
