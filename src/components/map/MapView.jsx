import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import coverage from "@assets/map/coverage.json";
import { spacing } from "@assets/scales";
import { useDevice } from "@hooks/useDevice";
import { createThemedStyles, useTheme } from "@hooks/useTheme";
import { isInBundledMap, toLngLat } from "@utils/positions";
import MapLegend from "./MapLegend";

export const MAX_ZOOM = 18;

const MIN_ZOOM_WITHOUT_STREETS = 6;
const MOVE_DURATION_MS = 350;

/**
 * The street map with its legend, between optional `controls` and `footer` at the bottom edge.
 * @param {{ lat, lng, zoom? }} props.target The map opens on it, and moves whenever it is a new object.
 * @param {{ id, position, anchor?, onPress?, element }[]} [props.markers]
 * @param {{ lat, lng }} [props.ringCenter] Gets distance rings when the map opens outside the bundled area.
 * @param {(camera: { center, zoom }) => void} [props.onCameraChange] Called when a movement ends.
 */
const MapView = ({
  target,
  initialZoom,
  markers = [],
  ringCenter,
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
          minZoom={
            isInBundledMap(initialCamera.center)
              ? coverage.minZoom
              : MIN_ZOOM_WITHOUT_STREETS
          }
          maxZoom={MAX_ZOOM}
          colorScheme={colorScheme}
          isInteractive={isInteractive}
          markers={markers}
          ringCenter={ringCenter}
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
