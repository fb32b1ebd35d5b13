import Ticket from "lucide-react-native/icons/ticket";
import routeNames from "@utils/routeNames";

export const extrasRoutes = [
  {
    name: routeNames.extras,
    access: "activeGuest",
    tab: { icon: Ticket, labelKey: "extras.title" },
    getComponent: () => require("@screens/Guest/Extras/ExtrasScreen").default,
  },
  {
    name: routeNames.offerDetail,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/Extras/OfferDetailScreen").default,
  },
  {
    name: routeNames.orderPayment,
    access: "activeGuest",
    getComponent: () => require("@screens/Guest/Orders/OrderScreen").default,
  },
  {
    name: routeNames.orderReceipt,
    access: "account",
    getComponent: () => require("@screens/Guest/Orders/OrderScreen").default,
  },
  {
    name: routeNames.orderList,
    access: "account",
    getComponent: () =>
      require("@screens/Guest/Orders/OrderListScreen").default,
  },
  {
    name: routeNames.dealList,
    access: "account",
    getComponent: () => require("@screens/Guest/Deals/DealListScreen").default,
  },
  {
    name: routeNames.staffOrderList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Orders/StaffOrderListScreen").default,
  },
  {
    name: routeNames.staffOrderDetail,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Orders/StaffOrderDetailScreen").default,
  },
  {
    name: routeNames.content,
    access: "manager",
    getComponent: () => require("@screens/Staff/Content/ContentScreen").default,
  },
  {
    name: routeNames.managedOfferList,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Offers/ManagedOfferListScreen").default,
  },
  {
    name: routeNames.offerEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Offers/OfferEditorScreen").default,
  },
  {
    name: routeNames.offerPreview,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Offers/OfferPreviewScreen").default,
  },
  {
    name: routeNames.managedDealList,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Deals/ManagedDealListScreen").default,
  },
  {
    name: routeNames.dealEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Deals/DealEditorScreen").default,
  },
];
