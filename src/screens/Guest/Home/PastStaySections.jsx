import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import Card from "@components/Card";
import Column from "@components/Column";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import routeNames from "@utils/routeNames";

/** What Home offers once the stay has ended or was cancelled. */
const PastStaySections = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Column gap="lg" style={styles.sections}>
      <Card tone="info">
        <Column gap="xs">
          <SectionHeader title={t("home.nextStayTitle")} />
          <AppText color="textSecondary">{t("stayList.emptyMessage")}</AppText>
        </Column>
        <Button
          title={t("stayList.add")}
          icon={Plus}
          onPress={() => navigation.navigate(routeNames.joinStay)}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          title={t("profile.orders")}
          onPress={() => navigation.navigate(routeNames.orderList)}
        />
        <ListRow
          icon={TicketPercent}
          title={t("profile.deals")}
          onPress={() => navigation.navigate(routeNames.dealList)}
        />
      </RowGroup>
    </Column>
  );
};

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});

export default PastStaySections;
