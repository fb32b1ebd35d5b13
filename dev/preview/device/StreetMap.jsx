import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { createPortal } from "react-dom";
import { toLngLat } from "@utils/positions";
import { createMapStyle } from "../../../src/device/map/mapStyle";
import { loadMapLibre } from "./loadMapLibre";

const CONTAINER_STYLE = { flex: 1 };

function toPosition(lngLat) {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
}

const Marker = ({ mapLibre, map, marker, zIndex }) => {
  const {
    position: { lat, lng },
    anchor = "center",
  } = marker;
  const [element] = useState(() => document.createElement("div"));

  useEffect(() => {
    const instance = new mapLibre.Marker({ element, anchor })
      .setLngLat([lng, lat])
      .addTo(map);
    // The marker's own view has the role and the label.
    ["role", "aria-label", "tabindex"].forEach((name) =>
      element.removeAttribute(name),
    );
    return () => {
      instance.remove();
    };
  }, [anchor, element, lat, lng, map, mapLibre]);

  useEffect(() => {
    element.style.setProperty("z-index", zIndex);
  }, [element, zIndex]);

  return createPortal(marker.element, element);
};

/**
 * maplibre-gl on the phone's style and tiles.
 * `data-map-state` is "idle" once every tile is drawn, and `data-map-lng` is the centre after the last movement.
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
}) => {
  const containerRef = useRef(null);
  const [{ mapLibre, map }, setInstances] = useState({});
  const [mapState, setMapState] = useState("loading");
  const [centerLng, setCenterLng] = useState(initialCamera.center.lng);
  useImperativeHandle(cameraRef, () => map, [map]);

  const handleLoad = useEffectEvent(() => onReady());
  const handleClick = useEffectEvent(({ lngLat, originalEvent }) => {
    if (originalEvent.target === map.getCanvas()) {
      onPress?.(toPosition(lngLat));
    }
  });
  const handleMoveEnd = useEffectEvent(({ target }) => {
    const center = toPosition(target.getCenter());
    setCenterLng(center.lng);
    onCameraChange({ center, zoom: target.getZoom() });
  });
  const createMap = useEffectEvent((library) => {
    const newMap = new library.Map({
      container: containerRef.current,
      center: toLngLat(initialCamera.center),
      zoom: initialCamera.zoom,
      minZoom,
      maxZoom,
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
    });
    newMap.on("load", () => handleLoad());
    newMap.on("click", (event) => handleClick(event));
    newMap.on("moveend", (event) => handleMoveEnd(event));
    newMap.on("movestart", () => setMapState("moving"));
    newMap.on("idle", () => setMapState("idle"));
    setInstances({ mapLibre: library, map: newMap });
  });

  useEffect(() => {
    loadMapLibre().then(
      (library) => containerRef.current && createMap(library),
    );
  }, []);

  useEffect(() => () => map?.remove(), [map]);

  useEffect(() => {
    const baseUrl = `${window.location.origin}/preview/map`;
    map?.setStyle(
      createMapStyle({
        baseUrl,
        colorScheme,
        center: initialCamera.center,
        ringCenter,
      }),
    );
  }, [colorScheme, initialCamera, map, ringCenter]);

  return (
    <div
      ref={containerRef}
      data-map-state={mapState}
      data-map-lng={centerLng}
      style={CONTAINER_STYLE}
    >
      {map &&
        markers.map((marker, index) => (
          <Marker
            key={marker.id}
            mapLibre={mapLibre}
            map={map}
            marker={marker}
            zIndex={index}
          />
        ))}
    </div>
  );
};

export default StreetMap;
