import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import coverage from "@assets/map/coverage.json";
import { spacing } from "@assets/scales";
import { useDevice } from "@hooks/useDevice";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import { isInBundledMap, toLngLat } from "@utils/positions";
import HostelLabel from "./HostelLabel";
import MapLegend from "./MapLegend";
import { useHostelPosition } from "./useHostelPosition";

export const MAX_ZOOM = 18;

const MIN_ZOOM_WITHOUT_STREETS = 6;
const MOVE_DURATION_MS = 350;

const createHostelMarker = (position) => ({
  id: "hostel",
  position,
  anchor: "bottom",
  element: <HostelLabel />,
});

/**
 * The street map with its legend, between optional `controls` and `footer` at the bottom edge.
 * When it opens outside the bundled area, the hostel and rings around it take the place of streets.
 * @param {{ lat, lng, zoom? }} props.target The map opens on it, and moves whenever it is a new object.
 * @param {{ id, position, anchor?, onPress?, element }[]} [props.markers]
 * @param {boolean} [props.labelsHostel] False when one of `markers` already shows the hostel.
 * @param {(camera: { center, zoom }) => void} [props.onCameraChange] Called when a movement ends.
 */
const MapView = ({
  target,
  initialZoom,
  markers = [],
  labelsHostel = true,
  isInteractive = true,
  onPress,
  onCameraChange,
  controls,
  footer,
  style,
}) => {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { StreetMap } = useDevice();
  const duration = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const cameraRef = useRef(null);
  const [initialCamera] = useState({ center: target, zoom: initialZoom });
  const [camera, setCamera] = useState(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const hasStreets = isInBundledMap(initialCamera.center);
  const hostelPosition = useHostelPosition();
  const hostelMarkers =
    labelsHostel && !hasStreets && hostelPosition
      ? [createHostelMarker(hostelPosition)]
      : [];

  useEffect(() => {
    if (isReady && target !== initialCamera.center) {
      cameraRef.current.easeTo({
        center: toLngLat(target),
        zoom: target.zoom,
        duration,
      });
    }
  }, [duration, initialCamera, isReady, target]);

  function handleCameraChange(newCamera) {
    // While it loads, a native map may report its default camera instead of initialCamera.
    if (!isReady) {
      return;
    }
    setCamera(newCamera);
    onCameraChange?.(newCamera);
  }

  return (
    <View style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}>
        <StreetMap
          cameraRef={cameraRef}
          initialCamera={initialCamera}
          minZoom={hasStreets ? coverage.minZoom : MIN_ZOOM_WITHOUT_STREETS}
          maxZoom={MAX_ZOOM}
          colorScheme={colorScheme}
          isInteractive={isInteractive}
          markers={[...hostelMarkers, ...markers]}
          ringCenter={hostelPosition}
          onReady={() => setIsReady(true)}
          onPress={onPress}
          onCameraChange={handleCameraChange}
        />
      </View>
      {controls}
      <MapLegend camera={camera} />
      {footer}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  static: { pointerEvents: "none" },
}));

export default MapView;
