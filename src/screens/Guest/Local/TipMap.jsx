import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import { spacing } from "@assets/scales";
import MapView from "@components/map/MapView";
import Notice from "@components/Notice";
import { useWatchedPosition } from "@hooks/useWatchedPosition";
import LocationDeniedNotice from "./LocationDeniedNotice";
import { HostelMapCard, TipMapCard } from "./MapCards";
import MapControls from "./MapControls";
import {
  createGuestMarker,
  createHostelMarker,
  createTipMarker,
} from "./mapMarkers";
import { useMapTarget } from "./useMapTarget";

// About a kilometre across a phone.
const INITIAL_ZOOM = 14.5;

const TipMap = ({ hostel, tips, selectedId, locationAccess, onSelect }) => {
  const { t } = useTranslation();
  const { status, requestPermission, requestPosition } = locationAccess;
  const guestPosition = useWatchedPosition(status === "granted");
  const pinnedTips = tips.filter((tip) => tip.position);
  const selection = [hostel, ...pinnedTips].find(({ id }) => id === selectedId);
  const { target, moveTo } = useMapTarget({ hostel, selection, guestPosition });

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

  function renderFooter() {
    if (selection === hostel) {
      return <HostelMapCard hostel={hostel} />;
    }
    if (selection) {
      return <TipMapCard tip={selection} locationStatus={status} />;
    }
    if (pinnedTips.length === 0) {
      return <Notice message={t("local.noPins")} />;
    }
    return status === "denied" && <LocationDeniedNotice />;
  }

  const markers = [
    ...(guestPosition ? [createGuestMarker(guestPosition)] : []),
    createHostelMarker(hostel, { onPress: showHostel }),
    ...pinnedTips.map((tip) =>
      createTipMarker(tip, {
        isSelected: tip === selection,
        onPress: () => onSelect(tip.id),
      }),
    ),
  ];

  return (
    <MapView
      target={target}
      initialZoom={INITIAL_ZOOM}
      markers={markers}
      onPress={() => onSelect(undefined)}
      controls={
        <MapControls onShowHostel={showHostel} onShowGuest={showGuest} />
      }
      footer={renderFooter()}
      style={[StyleSheet.absoluteFill, styles.map]}
    />
  );
};

const styles = StyleSheet.create({
  map: { padding: spacing.lg },
});

export default TipMap;
