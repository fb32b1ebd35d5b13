import { useSetOrderFulfillmentMutation } from "@api";

/** Returns a function that marks `order` as fulfilled, or removes that mark. */
export function useFulfillmentToggle(order) {
  const [setOrderFulfillment] = useSetOrderFulfillmentMutation();
  return () =>
    setOrderFulfillment({
      id: order.id,
      body: { isFulfilled: !order.fulfilledAt },
    }).unwrap();
}
