import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { radii, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Card from "@components/Card";
import Icon from "@components/Icon";
import { useSheet } from "@hooks/useSheet";
import routeNames from "@utils/routeNames";
import GrantDealSheet from "../Deals/GrantDealSheet";

const ActionTile = ({ icon, title, onPress }) => (
  <Card tone="info" onPress={onPress} style={styles.tile}>
    <Icon icon={icon} color="info" />
    <AppText
      variant="small"
      weight="medium"
      align="center"
      maxFontSizeMultiplier={1.4}
    >
      {title}
    </AppText>
  </Card>
);

const GuestActions = ({ stay }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dealSheet = useSheet();
  const isReachable = stay.userId !== null && stay.accessStatus !== "removed";

  return (
    <>
      <View style={styles.row}>
        {isReachable && (
          <ActionTile
            icon={MessageCircle}
            title={t("guestTimeline.actions.message")}
            onPress={() =>
              navigation.navigate(
                routeNames.staffChat,
                { stayId: stay.id },
                { pop: true },
              )
            }
          />
        )}
        {isReachable && stay.accessStatus === "active" && (
          <ActionTile
            icon={Gift}
            title={t("guestTimeline.actions.grantDeal")}
            onPress={dealSheet.open}
          />
        )}
        <ActionTile
          icon={NotebookPen}
          title={t("guestTimeline.actions.addNote")}
          onPress={() =>
            navigation.navigate(routeNames.bookingNotes, {
              bookingId: stay.bookingId,
            })
          }
        />
      </View>
      <GrantDealSheet sheet={dealSheet} stayId={stay.id} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
});

export default GuestActions;
