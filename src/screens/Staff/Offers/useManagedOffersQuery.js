import { useListManagedOffersQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";
import { OFFER_PAGE_SIZE } from "@screens/common/Extras/offerText";

export function useManagedOffersQuery() {
  return useListManagedOffersQuery({
    hostelId: useCurrentHostel().id,
    limit: OFFER_PAGE_SIZE,
  });
}
