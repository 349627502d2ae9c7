import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import type { PageCursor } from "@/entities/measurement/model/measurementQueries";
import { useDatabase } from "@/shared/storage";
import { BLOCK_SIZE, readHistoryBlock } from "./readHistoryBlock";

/** The matching measurements, newest first, loaded a block at a time. */
export function useHistory(filter: MeasurementFilter) {
  const db = useDatabase();
  const query = useInfiniteQuery({
    queryKey: ["measurements", "history", filter],
    queryFn: ({ pageParam }: { pageParam: PageCursor | null }) =>
      readHistoryBlock(db, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (block) => (block.length === BLOCK_SIZE ? block.at(-1) : null),
    placeholderData: keepPreviousData,
    // A covered tab stays mounted. It catches up when it is shown, not after every save.
    enabled: useIsFocused(),
  });
  const { data, hasNextPage, isFetching, isError, isPlaceholderData, fetchNextPage } = query;
  const measurements = useMemo(() => data?.pages.flat(), [data]);

  // Fetching a block would cancel a reload that is under way, so the wish for one waits its turn.
  const [reachedId, setReachedId] = useState<string>();
  const lastId = measurements?.at(-1)?.id;
  const isBlockDue = hasNextPage && reachedId === lastId && !isFetching && !isError;
  useEffect(() => {
    if (isBlockDue) void fetchNextPage();
  }, [isBlockDue, lastId, fetchNextPage]);

  // That the last filter matched nothing says nothing of this one.
  const isUnknown = isPlaceholderData && lastId === undefined;
  return {
    data: isUnknown ? undefined : measurements,
    isError,
    refetch: query.refetch,
    isComplete: !hasNextPage && !isPlaceholderData,
    loadMore: () => setReachedId(lastId),
  };
}
