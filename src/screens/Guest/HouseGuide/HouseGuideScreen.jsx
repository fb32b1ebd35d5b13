import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useGetHostelQuery } from "@api";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Column from "@components/Column";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import SectionHeader from "@components/SectionHeader";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import { useCurrentHostel } from "@hooks/useAccount";
import { useSheet } from "@hooks/useSheet";
import TermsSheet from "../CheckIn/TermsSheet";
import HostelAddress from "./HostelAddress";
import HostelContactRows from "./HostelContactRows";

const HouseGuideSkeleton = () => (
  <Column gap="lg">
    <Skeleton height={170} />
    <Skeleton width="60%" height={40} />
    <Skeleton height={72} />
    <Skeleton height={180} />
  </Column>
);

const TimeCard = ({ label, time }) => (
  <Card tone="info" accessible style={styles.timeCard}>
    <AppText variant="small" weight="medium" color="info">
      {label}
    </AppText>
    <AppText variant="title">{time}</AppText>
  </Card>
);

const HouseGuideScreen = () => {
  const { t } = useTranslation();
  const hostelId = useCurrentHostel().id;
  const hostelQuery = useGetHostelQuery({ id: hostelId });
  const termsSheet = useSheet();

  const renderGuide = (hostel) => (
    <>
      <HostelAddress hostel={hostel} />
      <View style={styles.times}>
        <TimeCard
          label={t("houseGuide.checkInFrom")}
          time={hostel.checkInTime}
        />
        <TimeCard
          label={t("houseGuide.checkOutBy")}
          time={hostel.checkOutTime}
        />
      </View>
      <HostelContactRows hostel={hostel} />
      <RowGroup isPlain>
        {hostel.houseGuideSections.map(({ title, body }, index) => (
          <Column key={index} gap="xs" style={styles.section}>
            <SectionHeader title={title} />
            <AppText color="textSecondary" selectable>
              {body}
            </AppText>
          </Column>
        ))}
        <ListRow
          icon={ScrollText}
          title={t("checkIn.termsTitle")}
          onPress={termsSheet.open}
        />
      </RowGroup>
    </>
  );

  return (
    <Screen title={t("home.houseGuide")}>
      <ScreenScrollView onRefresh={hostelQuery.refetch}>
        <QueryContent query={hostelQuery} skeleton={<HouseGuideSkeleton />}>
          {renderGuide}
        </QueryContent>
      </ScreenScrollView>
      <TermsSheet sheet={termsSheet} hostelId={hostelId} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  times: { flexDirection: "row", gap: spacing.md },
  timeCard: { flex: 1, gap: 0, paddingVertical: spacing.md },
  section: { paddingVertical: spacing.md },
});

export default HouseGuideScreen;
