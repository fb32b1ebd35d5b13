import { StyleSheet, useWindowDimensions } from "react-native";
import { useNavigation } from "@react-navigation/native";
import { Carousel } from "react-native-reanimated-carousel";
import { radii, spacing, typeScale } from "@assets/scales";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Touchable from "@components/Touchable";
import { useCurrentHostel } from "@hooks/useAccount";
import { useIsLargeText } from "@hooks/useIsLargeText";
import OfferImage from "@screens/common/Extras/OfferImage";
import { formatOfferPrice } from "@screens/common/Extras/offerText";
import routeNames from "@utils/routeNames";

const SLIDE_WIDTH_RATIO = 0.62;
const PICTURE_HEIGHT = 140;
const PAN_ACTIVATION_DISTANCE = 10;

// Leaves vertical drags to Home's scroll view.
const configurePanGesture = (gesture) =>
  gesture.activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]);

const OfferSlide = ({ offer, titleLineCount }) => {
  const navigation = useNavigation();
  const { currency } = useCurrentHostel();

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(routeNames.offerDetail, { offerId: offer.id })
      }
      style={styles.slide}
    >
      <OfferImage
        kind={offer.kind}
        imageUrl={offer.imageUrl}
        style={styles.picture}
      >
        <Badge
          tone="overImage"
          label={formatOfferPrice(offer, currency)}
          style={styles.price}
        />
      </OfferImage>
      <AppText weight="medium" numberOfLines={titleLineCount}>
        {offer.title}
      </AppText>
    </Touchable>
  );
};

const OfferCarousel = ({ offers }) => {
  const { width, fontScale } = useWindowDimensions();
  const titleLineCount = useIsLargeText() ? 2 : 1;
  const titleHeight = titleLineCount * typeScale.body.lineHeight * fontScale;
  const height = PICTURE_HEIGHT + spacing.sm + titleHeight;

  return (
    <Carousel
      data={offers}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item }) => (
        <OfferSlide offer={item} titleLineCount={titleLineCount} />
      )}
      itemSize={
        offers.length === 1 ? width - spacing.lg : width * SLIDE_WIDTH_RATIO
      }
      loop={false}
      onConfigurePanGesture={configurePanGesture}
      style={{ width, height }}
    />
  );
};

const styles = StyleSheet.create({
  slide: { gap: spacing.sm, marginLeft: spacing.lg },
  picture: {
    height: PICTURE_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: radii.card,
  },
  price: { alignSelf: "flex-start", margin: spacing.sm },
});

export default OfferCarousel;
