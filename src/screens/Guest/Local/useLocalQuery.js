import { useMemo } from "react";
import { useGetHostelQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";
import { useTipsQuery } from "@screens/common/Tips/useTipsQuery";
import { sortTipsByDistance } from "./tipDistances";

/** Joins two queries into one, whose data is the `hostel` and its tips as `items`, nearest first. */
export function useLocalQuery() {
  const hostelQuery = useGetHostelQuery({ id: useCurrentHostel().id });
  const tipsQuery = useTipsQuery();
  const hostel = hostelQuery.currentData;
  const tips = tipsQuery.currentData?.items;

  const currentData = useMemo(
    () => hostel && tips && { hostel, items: sortTipsByDistance(tips, hostel) },
    [hostel, tips],
  );

  return {
    currentData,
    error: tipsQuery.error ?? hostelQuery.error,
    isError: tipsQuery.isError || hostelQuery.isError,
    isFetching: tipsQuery.isFetching || hostelQuery.isFetching,
    refetch: () => Promise.all([tipsQuery.refetch(), hostelQuery.refetch()]),
  };
}
