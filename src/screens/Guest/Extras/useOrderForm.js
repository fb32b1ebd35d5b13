import { useWatch } from "react-hook-form";
import { useNavigation } from "@react-navigation/native";
import isMatch from "lodash/isMatch";
import sumBy from "lodash/sumBy";
import { useGetOrderQuoteQuery } from "@api";
import { useActiveStay } from "@hooks/useAccount";
import { useApiForm } from "@hooks/useApiForm";
import { getOrderStage } from "@screens/common/Extras/orderStage";
import routeNames from "@utils/routeNames";
import { useOrderCreation, useOrdersQuery } from "../Orders/orderQueries";

function filterOrders(orders, selection, stage) {
  return orders.filter(
    (order) => isMatch(order, selection) && getOrderStage(order) === stage,
  );
}

/** Holds the guest's choice of date and quantity with its quote. Submitting orders with the best deal. */
export function useOrderForm(offer) {
  const navigation = useNavigation();
  const stayId = useActiveStay().id;
  const createPendingOrder = useOrderCreation();
  const orders = useOrdersQuery().currentData?.items ?? [];

  const form = useApiForm({
    defaultValues: { quantity: 1 },
    onSubmit: submitOrder,
  });
  const { requestedDate, quantity } = useWatch({ control: form.control });
  const query = useGetOrderQuoteQuery({
    stayId,
    offerId: offer.id,
    quantity,
    serviceDate: requestedDate,
  });
  // `data` keeps the previous quote on screen while the next one loads.
  const quote = query.isError ? query.currentData : query.data;
  // A deal on a free offer would be used up for nothing.
  const bestDeal = offer.priceMinor > 0 ? quote?.deals[0] : undefined;
  const selection = {
    stayId,
    offerId: offer.id,
    serviceDate: quote?.serviceDate,
  };

  async function submitOrder(values, { clientId }) {
    // A new order would replace the one that the guest has just paid, and ask for a second payment.
    const order =
      filterOrders(orders, selection, "confirming")[0] ??
      (await createPendingOrder({
        ...selection,
        id: clientId,
        quantity: quote.quantity,
        dealId: bestDeal?.id,
      }));
    navigation.navigate(routeNames.orderPayment, { orderId: order.id });
  }

  const selectedAvailability = quote?.availability.find(
    ({ date }) => date === quote.serviceDate,
  );
  const remainingCapacity = selectedAvailability?.remainingCapacity ?? Infinity;

  return {
    form,
    quoteQuery: { ...query, currentData: quote },
    quote,
    isQuoteStale: !query.currentData,
    bestDeal,
    quantity,
    paidQuantity: sumBy(filterOrders(orders, selection, "paid"), "quantity"),
    remainingCapacity,
    exceedsCapacity: quantity > remainingCapacity,
  };
}
