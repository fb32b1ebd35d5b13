import { useTranslation } from "react-i18next";
import Eye from "lucide-react-native/icons/eye";
import Notice from "@components/Notice";
import Screen from "@components/screen/Screen";
import { useCurrentHostel } from "@hooks/useAccount";
import OfferOverview from "@screens/common/Extras/OfferOverview";
import PriceBar from "@screens/common/Extras/PriceBar";

/** Shows the editor's unsaved `route.params.offer` with the parts of the guest's screen. */
const OfferPreviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { currency } = useCurrentHostel();
  const { offer } = route.params;

  return (
    <Screen
      hasHero
      footer={
        <PriceBar
          subtotalMinor={offer.priceMinor ?? 0}
          currency={currency}
          action={{
            title: t("offerEditor.closePreview"),
            onPress: navigation.goBack,
          }}
        />
      }
    >
      <OfferOverview
        offer={{ ...offer, title: offer.title || t("content.offers.create") }}
      >
        <Notice
          icon={Eye}
          title={t("content.preview")}
          message={t("offerEditor.previewMessage")}
        />
      </OfferOverview>
    </Screen>
  );
};

export default OfferPreviewScreen;
