import { useTranslation } from "react-i18next";
import Navigation from "lucide-react-native/icons/navigation";
import defaultTipImages from "@assets/tipImages";
import Button from "@components/Button";
import HeroDetailView, {
  HeroDetailSkeleton,
} from "@components/screen/HeroDetailView";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import EmptyState from "@components/states/EmptyState";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useExternalApps } from "@hooks/useExternalApps";
import TipDetails from "./TipDetails";
import { useLocalQuery } from "./useLocalQuery";

const TipDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  const localQuery = useLocalQuery();
  const tip = getVisibleData(localQuery)?.items.find(
    ({ id }) => id === route.params.tipId,
  );

  if (!tip) {
    return (
      <Screen>
        <ScreenScrollView>
          <QueryContent query={localQuery} skeleton={<HeroDetailSkeleton />}>
            {() => (
              <EmptyState
                image="emptyTips"
                title={t("tip.deletedTitle")}
                message={t("tip.deletedMessage")}
                action={{
                  title: t("tip.showOthers"),
                  onPress: navigation.goBack,
                }}
              />
            )}
          </QueryContent>
        </ScreenScrollView>
      </Screen>
    );
  }

  const directionsButton = tip.position && (
    <Button
      title={t("map.directions")}
      icon={Navigation}
      onPress={() => openDirections(tip)}
    />
  );

  return (
    <Screen hasHero footer={directionsButton}>
      <HeroDetailView
        title={tip.title}
        imageUrl={tip.imageUrl}
        defaultImage={defaultTipImages[tip.category]}
      >
        <TipDetails tip={tip} />
      </HeroDetailView>
    </Screen>
  );
};

export default TipDetailScreen;
