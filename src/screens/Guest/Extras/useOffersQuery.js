import { useListOffersQuery } from "@api";
import { useActiveStay } from "@hooks/useAccount";
import { OFFER_PAGE_SIZE } from "@screens/common/Extras/offerText";

export function useOffersQuery() {
  const stay = useActiveStay();
  return useListOffersQuery({
    hostelId: stay.hostelId,
    stayId: stay.id,
    limit: OFFER_PAGE_SIZE,
  });
}
