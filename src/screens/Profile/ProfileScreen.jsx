import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import BedDouble from "lucide-react-native/icons/bed-double";
import Languages from "lucide-react-native/icons/languages";
import LogOut from "lucide-react-native/icons/log-out";
import AppText from "@components/AppText";
import Button from "@components/Button";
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
  const nameSheet = useSheet();
  const signOutSheet = useSheet();

  return (
    <Screen title={t("profile.title")}>
      <ScreenScrollView>
        <PersonHeader
          name={user.displayName}
          subtitle={user.email}
          trailing={
            <Button
              title={t("common.edit")}
              variant="secondary"
              isSmall
              onPress={nameSheet.open}
            />
          }
        />
        <ModeSwitcher />
        <RowGroup>
          <ListRow
            icon={BedDouble}
            title={t("stayList.title")}
            value={stays.length}
            onPress={() => navigation.navigate(routeNames.stayList)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={Languages}
            title={t("language.title")}
            value={LANGUAGE_NAMES[i18n.language]}
            onPress={() => navigation.navigate(routeNames.language)}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon={LogOut}
            title={t("profile.signOut")}
            trailing={null}
            onPress={signOutSheet.open}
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
