import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { radii, spacing } from "@assets/scales";
import MapView from "@components/map/MapView";
import Notice from "@components/Notice";
import { useSheet } from "@hooks/useSheet";
import { useWatchedPosition } from "@hooks/useWatchedPosition";
import { isInBundledMap } from "@utils/positions";
import { getInitialZoom } from "./initialZoom";
import LocationDeniedNotice from "./LocationDeniedNotice";
import { HostelMapCard, TipMapCard } from "./MapCards";
import MapControls from "./MapControls";
import {
  createGuestMarker,
  createHostelMarker,
  createTipMarkers,
} from "./mapMarkers";
import TipClusterSheet from "./TipClusterSheet";
import { useMapTarget } from "./useMapTarget";

const TipMap = ({ hostel, tips, selectedId, locationAccess, onSelect }) => {
  const { t } = useTranslation();
  const { status, requestPermission, requestPosition } = locationAccess;
  const guestPosition = useWatchedPosition(status === "granted");
  const pinnedTips = tips.filter((tip) => tip.position);
  const selectedTip = pinnedTips.find(({ id }) => id === selectedId);
  const selection = selectedId === hostel.id ? hostel : selectedTip;
  const { target, moveTo } = useMapTarget({ hostel, selection, guestPosition });
  const initialZoom = getInitialZoom({ hostel, tips: pinnedTips, selectedTip });
  const [zoom, setZoom] = useState(initialZoom);
  const [listedTips, setListedTips] = useState([]);
  const clusterSheet = useSheet();

  useEffect(() => {
    if (status === "undetermined") {
      requestPermission();
    }
  }, [requestPermission, status]);

  function showHostel() {
    onSelect(hostel.id);
    moveTo(hostel);
  }

  async function showGuest() {
    moveTo(guestPosition ?? (await requestPosition()));
  }

  function expandCluster(cluster) {
    if (cluster.expansionZoom) {
      moveTo(cluster.position, cluster.expansionZoom);
    } else {
      setListedTips(cluster.tips);
      clusterSheet.open();
    }
  }

  function renderFooter() {
    if (selection === hostel) {
      return <HostelMapCard hostel={hostel} />;
    }
    if (selectedTip) {
      return <TipMapCard tip={selectedTip} locationStatus={status} />;
    }
    if (pinnedTips.length === 0) {
      return <Notice message={t("local.noPins")} />;
    }
    return status === "denied" && <LocationDeniedNotice />;
  }

  const markers = [
    ...(guestPosition ? [createGuestMarker(guestPosition)] : []),
    createHostelMarker(hostel, { onPress: showHostel }),
    ...createTipMarkers(pinnedTips, {
      selectedTip,
      zoom,
      hasLabels: !isInBundledMap(hostel),
      onSelect,
      onExpand: expandCluster,
    }),
  ];

  return (
    <>
      <MapView
        target={target}
        initialZoom={initialZoom}
        markers={markers}
        labelsHostel={false}
        onPress={() => onSelect(undefined)}
        onCameraChange={(camera) => setZoom(camera.zoom)}
        controls={
          <MapControls onShowHostel={showHostel} onShowGuest={showGuest} />
        }
        footer={renderFooter()}
        style={[StyleSheet.absoluteFill, styles.map]}
      />
      <TipClusterSheet
        sheet={clusterSheet}
        tips={listedTips}
        onSelect={onSelect}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // Extends below the tab bar's rounded corners.
  map: {
    bottom: -radii.sheet,
    padding: spacing.lg,
    paddingBottom: radii.sheet + spacing.lg,
  },
});

export default TipMap;
