import { useTranslation } from "react-i18next";
import Navigation from "lucide-react-native/icons/navigation";
import Button from "@components/Button";
import HeroScrollView from "@components/screen/HeroScrollView";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import DetailSkeleton from "@components/states/DetailSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import { useExternalApps } from "@hooks/useExternalApps";
import TipDetails from "./TipDetails";
import TipHero from "./TipHero";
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
          <QueryContent query={localQuery} skeleton={<DetailSkeleton />}>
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
      <HeroScrollView>
        <TipHero tip={tip} />
        <TipDetails tip={tip} />
      </HeroScrollView>
    </Screen>
  );
};

export default TipDetailScreen;
