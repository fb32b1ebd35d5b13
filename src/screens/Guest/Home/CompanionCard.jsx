import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import { spacing } from "@assets/scales";
import IconTile from "@components/IconTile";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import routeNames from "@utils/routeNames";

/** Renders nothing once the booking's guest count is reached, or after the check-out. */
const CompanionCard = ({ stay }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, reference, guestCount, status } = stay.booking;
  const isFull = guestCount !== null && stay.joinedGuestCount >= guestCount;
  if (isFull || status === "checked_out") {
    return null;
  }

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={UserPlus} />}
          title={t("home.companionTitle")}
          subtitle={t("home.companionMessage")}
          onPress={() =>
            navigation.navigate(routeNames.joinQr, { bookingId, reference })
          }
        />
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});

export default CompanionCard;
