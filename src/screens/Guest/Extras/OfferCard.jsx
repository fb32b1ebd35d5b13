import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Column from "@components/Column";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { useCurrentHostel } from "@hooks/useAccount";
import OfferImage from "@screens/common/extras/OfferImage";
import {
  formatAvailability,
  formatOfferPrice,
} from "@screens/common/extras/offerText";
import routeNames from "@utils/routeNames";

/** @param {{ offer: import("@api/generated/schema").OfferListItem }} props */
const OfferCard = ({ offer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, timezone } = useCurrentHostel();

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(routeNames.offerDetail, { offerId: offer.id })
      }
      style={styles.card}
    >
      <OfferImage
        kind={offer.kind}
        imageUrl={offer.imageUrl}
        style={styles.picture}
      >
        <Badge
          tone={offer.nextAvailability ? "overImage" : "primary"}
          label={formatAvailability(offer, timezone)}
          style={styles.badge}
        />
      </OfferImage>
      <Row style={styles.details}>
        <Column isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {offer.title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t(`offer.kinds.${offer.kind}`)}
          </AppText>
        </Column>
        <AppText variant="heading">{formatOfferPrice(offer, currency)}</AppText>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  picture: { aspectRatio: 1.9, borderRadius: radii.card },
  badge: { alignSelf: "flex-start", margin: spacing.md },
  details: { alignItems: "flex-start" },
});

export default OfferCard;
