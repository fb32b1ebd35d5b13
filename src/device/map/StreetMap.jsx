import {
  Camera,
  Map as MapLibreMap,
  Marker,
} from "@maplibre/maplibre-react-native";
import { fromLngLat, toLngLat } from "@utils/positions";
import { createMapStyle } from "./mapStyle";

/**
 * The bundled street map, with north always up. Screens use it through components/map/MapView.
 * @param {object} props.cameraRef Receives MapLibre's camera, whose `easeTo` works after `onReady`.
 * @param {{ id, position, anchor?, onPress?, element }[]} props.markers
 * @param {(camera: { center, zoom }) => void} props.onCameraChange Called when a movement ends.
 */
const StreetMap = ({
  cameraRef,
  initialCamera,
  minZoom,
  maxZoom,
  colorScheme,
  isInteractive,
  markers,
  ringCenter,
  onReady,
  onPress,
  onCameraChange,
}) => (
  <MapLibreMap
    mapStyle={createMapStyle({
      baseUrl: "asset://map",
      colorScheme,
      center: initialCamera.center,
      ringCenter,
    })}
    // A SurfaceView ignores rounded corners and the opacity of a screen transition.
    androidView="texture"
    attribution={false}
    logo={false}
    compass={false}
    dragPan={isInteractive}
    touchZoom={isInteractive}
    touchRotate={false}
    touchPitch={false}
    onDidFinishLoadingMap={onReady}
    onPress={({ nativeEvent }) => onPress?.(fromLngLat(nativeEvent.lngLat))}
    onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
      onCameraChange({ center: fromLngLat(center), zoom })
    }
  >
    <Camera
      ref={cameraRef}
      initialViewState={{
        center: toLngLat(initialCamera.center),
        zoom: initialCamera.zoom,
      }}
      minZoom={minZoom}
      maxZoom={maxZoom}
    />
    {markers.map((marker) => (
      <Marker
        key={marker.id}
        lngLat={toLngLat(marker.position)}
        anchor={marker.anchor}
        onPress={(event) => {
          // The event would otherwise bubble to the map's onPress.
          event.stopPropagation();
          marker.onPress?.();
        }}
      >
        {marker.element}
      </Marker>
    ))}
  </MapLibreMap>
);

export default StreetMap;
