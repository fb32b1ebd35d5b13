import { View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { sizes } from "@assets/scales";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import OfferImage from "@screens/common/Extras/OfferImage";
import { getOrderStage } from "@screens/common/Extras/orderStage";
import { formatMoney } from "@utils/money";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";

const PendingOrderCard = ({ order, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConfirming = getOrderStage(order) === "confirming";

  return (
    <View style={style}>
      <RowGroup tone="info">
        <ListRow
          leading={
            <OfferImage
              kind={order.offerKind}
              imageUrl={order.imageUrl}
              thumbnailSize={sizes.touchTarget}
            />
          }
          title={t(isConfirming ? "payment.confirmingTitle" : "payment.resume")}
          subtitle={joinDetails([order.offerTitle, formatMoney(order)])}
          onPress={() =>
            navigation.navigate(routeNames.orderPayment, { orderId: order.id })
          }
        />
      </RowGroup>
    </View>
  );
};

export default PendingOrderCard;
