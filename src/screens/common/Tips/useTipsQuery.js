import { useListTipsQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";

// The server's limit of tips per hostel, so one page holds them all.
const PAGE_SIZE = 100;

export function useTipsQuery() {
  return useListTipsQuery({
    hostelId: useCurrentHostel().id,
    limit: PAGE_SIZE,
  });
}
