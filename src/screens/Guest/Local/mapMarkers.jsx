import { View } from "react-native";
import { useTranslation } from "react-i18next";
import without from "lodash/without";
import { radii, sizes, spacing } from "@assets/scales";
import AppText from "@components/AppText";
import HostelLabel from "@components/map/HostelLabel";
import MapPin, { PIN_SHADOW } from "@components/map/MapPin";
import Touchable from "@components/Touchable";
import { createThemedStyles } from "@hooks/useTheme";
import { getPosition } from "@utils/positions";
import { TIP_CATEGORY_ICONS } from "@screens/common/Tips/tipCategories";
import { clusterTips } from "./tipClusters";

/** Hidden from screen readers, because the pin above it has the same label. */
const PinLabel = ({ title }) => {
  const styles = useStyles();

  return (
    <View aria-hidden collapsable={false} style={styles.labelFrame}>
      <AppText
        variant="caption"
        weight="medium"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {title}
      </AppText>
    </View>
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

function createLabelMarker(tip, { onSelect }) {
  return {
    id: `label:${tip.id}`,
    position: tip.position,
    anchor: "top",
    // A native marker receives the taps on its frame, which overlaps the pin.
    onPress: () => onSelect(tip.id),
    element: <PinLabel title={tip.title} />,
  };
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
  { selectedTip, zoom, hasLabels, onSelect, onExpand },
) {
  const clusters = clusterTips(without(tips, selectedTip), zoom, { hasLabels });
  const markers = clusters.flatMap((cluster) => {
    if (cluster.tips.length > 1) {
      return [createClusterMarker(cluster, { onExpand })];
    }
    const [tip] = cluster.tips;
    const pinMarker = createTipMarker(tip, { isSelected: false, onSelect });
    return hasLabels
      ? [createLabelMarker(tip, { onSelect }), pinMarker]
      : [pinMarker];
  });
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
    element: (
      <Touchable onPress={onPress}>
        <HostelLabel />
      </Touchable>
    ),
  };
}

export function createGuestMarker(position) {
  return { id: "guest", position, element: <GuestPositionDot /> };
}

const useStyles = createThemedStyles((colors) => ({
  // The padding clears the lower half of the pin.
  labelFrame: { maxWidth: 100, paddingTop: 20, pointerEvents: "none" },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: "hidden",
    borderRadius: spacing.sm,
    backgroundColor: colors.background,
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
