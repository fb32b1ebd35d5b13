import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Wifi from "lucide-react-native/icons/wifi";
import { sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import IconTile from "@components/IconTile";
import Touchable from "@components/Touchable";
import { useSheet } from "@hooks/useSheet";
import routeNames from "@utils/routeNames";
import WifiSheet from "../HouseGuide/WifiSheet";
import { useOpenStaffChat } from "../useOpenStaffChat";

const Shortcut = ({ icon, label, onPress }) => (
  <Touchable onPress={onPress} style={styles.shortcut}>
    <IconTile icon={icon} size={sizes.button} isRound />
    <AppText
      variant="caption"
      weight="medium"
      align="center"
      maxFontSizeMultiplier={1.4}
    >
      {label}
    </AppText>
  </Touchable>
);

const HomeShortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wifiSheet = useSheet();
  const openStaffChat = useOpenStaffChat();

  return (
    <View style={styles.row}>
      <Shortcut icon={Wifi} label={t("home.wifi")} onPress={wifiSheet.open} />
      <Shortcut
        icon={ConciergeBell}
        label={t("home.askStaff")}
        onPress={() => openStaffChat()}
      />
      <Shortcut
        icon={BookOpen}
        label={t("home.houseGuide")}
        onPress={() => navigation.navigate(routeNames.houseGuide)}
      />
      <Shortcut
        icon={ReceiptText}
        label={t("home.orders")}
        onPress={() => navigation.navigate(routeNames.orderList)}
      />
      <WifiSheet sheet={wifiSheet} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: spacing.md },
  shortcut: { flex: 1, alignItems: "center", gap: 6 },
});

export default HomeShortcuts;
