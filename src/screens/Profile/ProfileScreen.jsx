import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import uniqBy from "lodash/uniqBy";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bell from "lucide-react-native/icons/bell";
import Languages from "lucide-react-native/icons/languages";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Shield from "lucide-react-native/icons/shield";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import Trash from "lucide-react-native/icons/trash";
import { useListStayDealsQuery } from "@api";
import AppText from "@components/AppText";
import IconButton from "@components/IconButton";
import ListRow from "@components/ListRow";
import PersonHeader from "@components/PersonHeader";
import RowGroup from "@components/RowGroup";
import Screen from "@components/screen/Screen";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import ConfirmSheet from "@components/sheets/ConfirmSheet";
import { useMe } from "@hooks/useAccount";
import { useDevice } from "@hooks/useDevice";
import { useSheet } from "@hooks/useSheet";
import { LANGUAGE_NAMES } from "@locales/languages";
import { signOut } from "@redux/signOut";
import routeNames from "@utils/routeNames";
import DisplayNameSheet from "./DisplayNameSheet";
import ModeSwitcher from "./ModeSwitcher";

const ProfileScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { appInfo } = useDevice();
  const { user, stays } = useMe();
  const dealCount = uniqBy(useListStayDealsQuery().data?.items, "id").length;
  const nameSheet = useSheet();
  const signOutSheet = useSheet();
  const activeStayCount = stays.filter(
    ({ accessStatus }) => accessStatus === "active",
  ).length;

  return (
    <Screen
      title={t("profile.title")}
      headerActions={
        <IconButton
          icon={Pencil}
          label={t("profile.editName")}
          onPress={nameSheet.open}
        />
      }
    >
      <ScreenScrollView>
        <PersonHeader
          name={user.displayName}
          subtitle={user.email}
          subtitleLineCount={1}
        />
        <ModeSwitcher />
        <RowGroup>
          <ListRow
            icon={BedDouble}
            title={t("stayList.title")}
            value={
              activeStayCount > 0 &&
              t("profile.activeStays", { count: activeStayCount })
            }
            onPress={() => navigation.navigate(routeNames.stayList)}
          />
          <ListRow
            icon={ReceiptText}
            title={t("profile.orders")}
            onPress={() => navigation.navigate(routeNames.orderList)}
          />
          <ListRow
            icon={TicketPercent}
            title={t("profile.deals")}
            value={dealCount}
            onPress={() => navigation.navigate(routeNames.dealList)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Bell}
            title={t("profile.notifications")}
            onPress={() =>
              navigation.navigate(routeNames.notificationPreferences)
            }
          />
          <ListRow
            icon={Languages}
            title={t("language.title")}
            value={LANGUAGE_NAMES[i18n.language]}
            onPress={() => navigation.navigate(routeNames.language)}
          />
          <ListRow
            icon={Shield}
            title={t("profile.privacy")}
            onPress={() => navigation.navigate(routeNames.privacy)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={LogOut}
            title={t("profile.signOut")}
            trailing={null}
            onPress={signOutSheet.open}
          />
          <ListRow
            icon={Trash}
            title={t("deleteAccount.title")}
            color="error"
            trailing={null}
            onPress={() => navigation.navigate(routeNames.deleteAccount)}
          />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" align="center">
          {t("profile.version", { version: appInfo.getVersion() })}
        </AppText>
      </ScreenScrollView>

      <DisplayNameSheet sheet={nameSheet} />
      <ConfirmSheet
        sheet={signOutSheet}
        title={t("profile.signOutTitle")}
        message={t("profile.signOutMessage")}
        confirmTitle={t("profile.signOut")}
        variant="primary"
        requiresConnection={false}
        onConfirm={() => dispatch(signOut())}
      />
    </Screen>
  );
};

export default ProfileScreen;
