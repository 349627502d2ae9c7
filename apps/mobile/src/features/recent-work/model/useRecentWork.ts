import { keepPreviousData } from "@tanstack/react-query";
import { useToday } from "@/shared/lib/useToday";
import { useStoredQuery } from "@/shared/storage";
import { readRecentWork } from "./readRecentWork";

export function useRecentWork() {
  const today = useToday();
  return useStoredQuery(["measurements", "recent", today], (db) => readRecentWork(db, today), {
    placeholderData: keepPreviousData,
  });
}
