import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import Users from "lucide-react-native/icons/users";
import AppText from "@components/AppText";
import Badge from "@components/Badge";
import Column from "@components/Column";
import IconText from "@components/IconText";
import InfoRow from "@components/InfoRow";
import ListRow from "@components/ListRow";
import MapThumbnail from "@components/map/MapThumbnail";
import Row from "@components/Row";
import RowGroup from "@components/RowGroup";
import { useLocationAccess } from "@hooks/useLocationAccess";
import routeNames from "@utils/routeNames";
import { TIP_CATEGORY_ICONS } from "@screens/common/Tips/tipCategories";
import { formatTipDistance } from "./tipDistances";
import { useShowOnMap } from "./useShowOnMap";

const TipDetails = ({ tip }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const distance = formatTipDistance(tip, useLocationAccess().status);
  const categoryIcon = TIP_CATEGORY_ICONS[tip.category];

  return (
    <>
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {tip.title}
        </AppText>
        <Row gap="sm" style={styles.summary}>
          <Badge
            label={t(`tip.categories.${tip.category}`)}
            icon={categoryIcon}
            tone="info"
          />
          {distance && <IconText icon={Footprints} text={distance} />}
        </Row>
      </Column>

      <AppText selectable>{tip.body}</AppText>

      {tip.openingNotes && (
        <InfoRow
          icon={Clock}
          title={tip.openingNotes}
          subtitle={t("tip.openingNotes")}
        />
      )}

      {tip.position && (
        <MapThumbnail
          position={tip.position}
          icon={categoryIcon}
          label={t("map.showOnMap")}
          onPress={() => showOnMap(tip.id)}
        />
      )}

      <RowGroup>
        <ListRow
          icon={Users}
          title={t("tip.planActivityTitle")}
          subtitle={t("tip.planActivityMessage")}
          onPress={() =>
            navigation.navigate(routeNames.newActivity, { title: tip.title })
          }
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { flexWrap: "wrap" },
});

export default TipDetails;
