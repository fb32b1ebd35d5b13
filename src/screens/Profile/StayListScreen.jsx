import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Plus from "lucide-react-native/icons/plus";
import { useGetMeQuery } from "@api";
import images from "@assets/images";
import { radii } from "@assets/scales";
import Badge from "@components/Badge";
import Button from "@components/Button";
import ContentImage from "@components/ContentImage";
import ListRow from "@components/ListRow";
import Screen from "@components/screen/Screen";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import { useActiveStay, useMe, useMode } from "@hooks/useAccount";
import { staySelected } from "@redux/slices/sessionSlice";
import { formatStayRange } from "@utils/dates";
import routeNames from "@utils/routeNames";
import { joinDetails } from "@utils/text";

const StayRow = ({ stay, isSelected, onPress }) => {
  const { t } = useTranslation();
  const statusText =
    stay.accessStatus !== "active" && t(`stayList.status.${stay.accessStatus}`);

  return (
    <ListRow
      leading={
        <ContentImage
          imageUrl={stay.hostel.coverImageUrl}
          defaultImage={images.defaultHostelCover}
          style={styles.cover}
        />
      }
      title={stay.hostel.name}
      subtitle={`${formatStayRange(stay.booking)}\n${joinDetails([stay.booking.reference, statusText])}`}
      badge={isSelected && <Badge tone="info" label={t("stayList.selected")} />}
      onPress={onPress}
    />
  );
};

const StayListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const meQuery = useGetMeQuery();
  const { stays } = useMe();
  const activeStay = useActiveStay();
  const isGuestMode = useMode() === "guest";

  function selectStay(stay) {
    navigation.popToTop();
    dispatch(staySelected(stay.id));
  }

  return (
    <Screen
      title={t("stayList.title")}
      footer={
        <Button
          title={t("stayList.add")}
          icon={Plus}
          onPress={() => navigation.navigate(routeNames.joinStay)}
        />
      }
    >
      <QueryList
        query={meQuery}
        items={stays}
        emptyState={
          <EmptyState
            image="emptySearch"
            title={t("stayList.emptyTitle")}
            message={t("stayList.emptyMessage")}
          />
        }
        renderItem={({ item }) => (
          <StayRow
            stay={item}
            isSelected={isGuestMode && item.id === activeStay.id}
            onPress={() => selectStay(item)}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  cover: { width: 64, height: 64, borderRadius: radii.input },
});

export default StayListScreen;
