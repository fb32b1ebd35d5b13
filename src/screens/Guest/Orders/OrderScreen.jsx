import { useTranslation } from "react-i18next";
import { radii } from "@assets/scales";
import Column from "@components/Column";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import routeNames from "@utils/routeNames";
import OrderPaymentScreen from "./OrderPaymentScreen";
import { useOrderQuery } from "./orderQueries";
import OrderReceiptScreen from "./OrderReceiptScreen";

const ReceiptSkeleton = () => (
  <Column gap="lg" align="center">
    <Skeleton width={96} height={96} radius={radii.pill} />
    <Skeleton width="55%" height={28} />
    <Skeleton width="75%" />
    <Skeleton height={230} />
  </Column>
);

/** Serves the payment and receipt routes. The order's status decides which of the two shows. */
const OrderScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  const order = getVisibleData(orderQuery);

  // After a purchase, Done also closes the offer's screen.
  const close = () =>
    route.name === routeNames.orderPayment
      ? navigation.popTo(routeNames.tabs)
      : navigation.goBack();

  if (!order) {
    return (
      <Screen title={t("order.title")}>
        <ScreenScrollView>
          <QueryContent query={orderQuery} skeleton={<ReceiptSkeleton />} />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (order.status === "pending") {
    return <OrderPaymentScreen key={order.id} order={order} />;
  }
  return (
    <OrderReceiptScreen
      order={order}
      onRefresh={orderQuery.refetch}
      onDone={close}
    />
  );
};

export default OrderScreen;
