import { StyleSheet } from "react-native";
import { useGetHostelQuery } from "@api";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import HeroScrollView from "@components/screen/HeroScrollView";
import Screen from "@components/screen/Screen";
import { useActiveStay } from "@hooks/useAccount";
import { useRefreshAll } from "@hooks/useRefreshAll";
import HomeAnnouncements from "../Announcements/HomeAnnouncements";
import HomeExtrasSection from "../Extras/HomeExtrasSection";
import HomeFeedbackCard from "../Feedback/HomeFeedbackCard";
import CompanionCard from "./CompanionCard";
import HomeHero from "./HomeHero";
import HomeShortcuts from "./HomeShortcuts";
import PastStaySections from "./PastStaySections";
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

const HomeScreen = () => {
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
          <PastStaySections />
        )}
      </HeroScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sections: { paddingTop: spacing.lg },
});

export default HomeScreen;
