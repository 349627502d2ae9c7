import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say `text` when it appears or changes. Live regions are Android's alone. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
