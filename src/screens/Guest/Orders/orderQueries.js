import { useDispatch } from "react-redux";
import { api, useCreatePendingOrderMutation, useGetOrderQuery } from "@api";
import { usePagedQuery } from "@hooks/usePagedQuery";

/** The orders of all the user's stays. */
export function useOrdersQuery() {
  return usePagedQuery(api.endpoints.listOrdersPages, {});
}

/** Starts from the order's entry in the cached list, so a receipt opens at once and offline. */
export function useOrderQuery(orderId) {
  const orderQuery = useGetOrderQuery({ id: orderId });
  const listedOrder = useOrdersQuery().currentData?.items.find(
    ({ id }) => id === orderId,
  );

  return { ...orderQuery, currentData: orderQuery.currentData ?? listedOrder };
}

/** Returns a function that creates an order and caches it, so its screen opens without a skeleton. */
export function useOrderCreation() {
  const dispatch = useDispatch();
  const [createPendingOrder] = useCreatePendingOrderMutation();

  return async (body) => {
    const order = await createPendingOrder({ body }).unwrap();
    await dispatch(
      api.util.upsertQueryData("getOrder", { id: order.id }, order),
    );
    return order;
  };
}
