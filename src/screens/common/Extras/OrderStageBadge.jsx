import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import { getOrderStage } from "./orderStage";

const TONES = {
  unpaid: "warning",
  declined: "error",
  confirming: "info",
  paid: "success",
  refunding: "info",
  refunded: "neutral",
  cancelled: "neutral",
};

const OrderStageBadge = ({ order }) => {
  const { t } = useTranslation();
  const stage = getOrderStage(order);

  return <Badge tone={TONES[stage]} label={t(`order.stages.${stage}`)} />;
};

export default OrderStageBadge;
