import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { radii, spacing } from "@assets/scales";
import ActionRow from "@components/ActionRow";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Touchable from "@components/Touchable";
import { useCurrentHostel } from "@hooks/useAccount";
import OfferImage from "@screens/common/Extras/OfferImage";
import {
  formatAvailability,
  formatOfferPrice,
} from "@screens/common/Extras/offerText";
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
          tone={offer.nextAvailability ? "overImage" : "error"}
          label={formatAvailability(offer, timezone)}
          style={styles.badge}
        />
      </OfferImage>
      <ActionRow
        action={
          <AppText variant="heading">
            {formatOfferPrice(offer, currency)}
          </AppText>
        }
        style={styles.details}
      >
        <AppText variant="heading" numberOfLines={2}>
          {offer.title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t(`offer.kinds.${offer.kind}`)}
        </AppText>
      </ActionRow>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  picture: { aspectRatio: 1.9, borderRadius: radii.card },
  badge: { alignSelf: "flex-start", margin: spacing.md },
  details: { alignItems: "flex-start", rowGap: 0 },
});

export default OfferCard;
