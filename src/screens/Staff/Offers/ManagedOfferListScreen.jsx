import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import ListRow from "@components/ListRow";
import RowListSkeleton from "@components/states/RowListSkeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import OfferImage from "@screens/common/Extras/OfferImage";
import { formatOfferPrice } from "@screens/common/Extras/offerText";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";
import ContentListScreen from "../Content/ContentListScreen";
import { useManagedOffersQuery } from "./useManagedOffersQuery";

const THUMBNAIL_SIZE = 56;

const ManagedOfferRow = ({ offer, onPress }) => {
  const { t } = useTranslation();
  const { currency } = useCurrentHostel();

  return (
    <ListRow
      leading={
        <OfferImage
          kind={offer.kind}
          imageUrl={offer.imageUrl}
          thumbnailSize={THUMBNAIL_SIZE}
        />
      }
      title={offer.title}
      subtitle={joinDetails([
        formatOfferPrice(offer, currency),
        offer.dailyCapacity &&
          t("offerEditor.perDay", { dailyCapacity: offer.dailyCapacity }),
        offer.featured && t("offerEditor.onHome"),
      ])}
      badge={!offer.active && <Badge label={t("content.inactive")} />}
      onPress={onPress}
    />
  );
};

const ManagedOfferListScreen = ({ navigation }) => {
  const offersQuery = useManagedOffersQuery();
  const openEditor = (offer) =>
    navigation.navigate(routeNames.offerEditor, { offer });

  return (
    <ContentListScreen
      section="offers"
      query={offersQuery}
      skeleton={<RowListSkeleton thumbnailSize={THUMBNAIL_SIZE} />}
      onCreate={openEditor}
      renderItem={({ item }) => (
        <ManagedOfferRow offer={item} onPress={() => openEditor(item)} />
      )}
    />
  );
};

export default ManagedOfferListScreen;
