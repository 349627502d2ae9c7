import { keepPreviousData } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { lastDays } from "@/shared/lib/days";
import { useToday } from "@/shared/lib/useToday";
import { useStoredQuery } from "@/shared/storage";
import { readTrends } from "./readTrends";

export function useTrends(dayCount: number) {
  const range = lastDays(dayCount, useToday());
  return useStoredQuery(["measurements", "trends", range], (db) => readTrends(db, range), {
    placeholderData: keepPreviousData,
    // Drawing the charts again behind another screen would slow every save.
    enabled: useIsFocused(),
  });
}
