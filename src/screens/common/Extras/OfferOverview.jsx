import { useTranslation } from "react-i18next";
import offerImages from "@assets/offerImages";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Column from "@components/Column";
import HeroDetailView from "@components/screen/HeroDetailView";

/** The content of a Screen with `hasHero`: the offer's picture and description, then `children`. */
const OfferOverview = ({ offer, onRefresh, children }) => {
  const { t } = useTranslation();

  return (
    <HeroDetailView
      title={offer.title}
      imageUrl={offer.imageUrl}
      defaultImage={offerImages[offer.kind]}
      onRefresh={onRefresh}
    >
      <Column gap="sm" align="flex-start">
        <Badge tone="info" label={t(`offer.kinds.${offer.kind}`)} />
        <AppText variant="title" role="heading">
          {offer.title}
        </AppText>
        {Boolean(offer.body) && (
          <AppText color="textSecondary">{offer.body}</AppText>
        )}
      </Column>
      {children}
    </HeroDetailView>
  );
};

export default OfferOverview;
