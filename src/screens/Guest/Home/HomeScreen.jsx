import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useGetHostelQuery } from "@api";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import HeroScrollView from "@components/screen/HeroScrollView";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import { useActiveStay } from "@hooks/useAccount";
import { useRefreshAll } from "@hooks/useRefreshAll";
import routeNames from "@utils/routeNames";
import HomeAnnouncements from "../Announcements/HomeAnnouncements";
import HomeExtrasSection from "../Extras/HomeExtrasSection";
import HomeFeedbackCard from "../Feedback/HomeFeedbackCard";
import CompanionCard from "./CompanionCard";
import HomeHero from "./HomeHero";
import HomeShortcuts from "./HomeShortcuts";
import StayCard from "./StayCard";

// Each section applies the screen margin itself, because the carousel runs from edge to edge.
const ActiveStaySections = ({ stay }) => {
  // Keeps the Wi-Fi details, house guide and terms in the offline cache.
  useGetHostelQuery({ id: stay.hostelId });

  return (
    <Column gap="xl" style={styles.sections}>
      <HomeShortcuts />
      <HomeFeedbackCard />
      <HomeExtrasSection />
      <HomeAnnouncements />
      <CompanionCard stay={stay} />
    </Column>
  );
};

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const stay = useActiveStay();
  const refreshAll = useRefreshAll();

  return (
    <Screen hasHero>
      <HeroScrollView onRefresh={refreshAll}>
        <HomeHero hostel={stay.hostel} />
        <StayCard stay={stay} />
        {stay.accessStatus === "active" ? (
          <ActiveStaySections stay={stay} />
        ) : (
          <EmptyState
            image="allDone"
            title={t("home.nextStayTitle")}
            message={t("home.nextStayMessage")}
            action={{
              title: t("stayList.add"),
              onPress: () => navigation.navigate(routeNames.joinStay),
            }}
          />
        )}
      </HeroScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { paddingTop: spacing.lg },
});

export default HomeScreen;
