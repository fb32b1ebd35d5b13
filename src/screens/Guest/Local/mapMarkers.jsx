import { View } from "react-native";
import { useTranslation } from "react-i18next";
import without from "lodash/without";
import BedDouble from "lucide-react-native/icons/bed-double";
import { radii, sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import Icon from "@components/Icon";
import MapPin, { PIN_SHADOW } from "@components/map/MapPin";
import Row from "@components/Row";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";
import { getPosition } from "@utils/positions";
import { TIP_CATEGORY_ICONS } from "@screens/common/Tips/tipCategories";
import { clusterTips } from "./tipClusters";

const HostelPin = ({ onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.hostelFrame}>
      <Row gap="xs" style={styles.hostelLabel}>
        <Icon icon={BedDouble} size={15} color="background" />
        <AppText
          variant="caption"
          weight="bold"
          color="background"
          maxFontSizeMultiplier={1.2}
        >
          {t("map.yourHostel")}
        </AppText>
      </Row>
      <View style={styles.hostelStem} />
    </Touchable>
  );
};

const GuestPositionDot = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={t("map.youAreHere")}
      style={styles.guestFrame}
    >
      <View style={[styles.guestFrame, styles.guestHalo]} />
      <View style={styles.guestDot} />
    </View>
  );
};

const ClusterPin = ({ tipCount, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t("map.cluster", { count: tipCount })}
      onPress={onPress}
      style={styles.cluster}
    >
      <AppText weight="bold" color="onAccent" maxFontSizeMultiplier={1.2}>
        {tipCount}
      </AppText>
    </Touchable>
  );
};

function createTipMarker(tip, { isSelected, onSelect }) {
  const onPress = () => onSelect(tip.id);
  const element = (
    <Touchable
      aria-label={tip.title}
      aria-expanded={isSelected}
      onPress={onPress}
    >
      <MapPin icon={TIP_CATEGORY_ICONS[tip.category]} isSelected={isSelected} />
    </Touchable>
  );
  return { id: tip.id, position: tip.position, onPress, element };
}

function createClusterMarker(cluster, { onExpand }) {
  const { position, tips } = cluster;
  const onPress = () => onExpand(cluster);
  return {
    id: `cluster:${tips[0].id}`,
    position,
    onPress,
    element: <ClusterPin tipCount={tips.length} onPress={onPress} />,
  };
}

/** `selectedTip` stays out of the clusters, so that its pin is always visible. */
export function createTipMarkers(
  tips,
  { selectedTip, zoom, onSelect, onExpand },
) {
  const markers = clusterTips(without(tips, selectedTip), zoom).map(
    (cluster) =>
      cluster.tips.length === 1
        ? createTipMarker(cluster.tips[0], { isSelected: false, onSelect })
        : createClusterMarker(cluster, { onExpand }),
  );
  return selectedTip
    ? [...markers, createTipMarker(selectedTip, { isSelected: true, onSelect })]
    : markers;
}

export function createHostelMarker(hostel, { onPress }) {
  return {
    id: hostel.id,
    position: getPosition(hostel),
    anchor: "bottom",
    onPress,
    element: <HostelPin onPress={onPress} />,
  };
}

export function createGuestMarker(position) {
  return { id: "guest", position, element: <GuestPositionDot /> };
}

const useStyles = createThemedStyles((colors) => ({
  hostelFrame: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  hostelLabel: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.info,
    boxShadow: PIN_SHADOW,
  },
  hostelStem: {
    width: 3,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.info,
  },
  cluster: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.accent,
    boxShadow: PIN_SHADOW,
  },
  guestFrame: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
  },
  guestHalo: {
    position: "absolute",
    borderRadius: radii.pill,
    backgroundColor: colors.info,
    opacity: 0.2,
  },
  guestDot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.info,
  },
}));
