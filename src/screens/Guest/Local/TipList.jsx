import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Footprints from "lucide-react-native/icons/footprints";
import IconText from "@components/IconText";
import EmptyState from "@components/states/EmptyState";
import QueryList from "@components/states/QueryList";
import routeNames from "@utils/routeNames";
import TipRow, { TipListSkeleton } from "@screens/common/Tips/TipRow";
import { useOpenStaffChat } from "../useOpenStaffChat";
import { formatTipDistance } from "./tipDistances";

const TipList = ({ query, tips, locationStatus, onShowAll }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStaffChat = useOpenStaffChat();
  const hasAnyTip = query.currentData?.items.length > 0;

  const emptyState = hasAnyTip ? (
    <EmptyState
      image="emptySearch"
      title={t("local.emptyCategoryTitle")}
      message={t("local.emptyCategoryMessage")}
      action={{ title: t("local.showAll"), onPress: onShowAll }}
    />
  ) : (
    <EmptyState
      image="emptyTips"
      title={t("local.emptyTitle")}
      message={t("local.emptyMessage")}
      action={{ title: t("home.askStaff"), onPress: openStaffChat }}
    />
  );

  function renderTip({ item: tip }) {
    const distance = formatTipDistance(tip, locationStatus);
    return (
      <TipRow
        tip={tip}
        detail={distance && <IconText icon={Footprints} text={distance} />}
        onPress={() =>
          navigation.navigate(routeNames.tipDetail, { tipId: tip.id })
        }
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={tips}
      separator="gap"
      skeleton={<TipListSkeleton />}
      emptyState={emptyState}
      renderItem={renderTip}
    />
  );
};

export default TipList;
