import { fireEvent, render, screen } from "@testing-library/react-native";
import StreetMap from "./StreetMap";

jest.mock("@maplibre/maplibre-react-native", () => ({
  Map: "Map",
  Camera: "Camera",
  Marker: "Marker",
}));

const POSITION = { lat: -34.9, lng: -56.2 };

function renderMap(props) {
  render(
    <StreetMap
      initialCamera={{ center: POSITION, zoom: 15 }}
      colorScheme="light"
      markers={[]}
      {...props}
    />,
  );
}

test("reads tiles and glyphs from the app's assets and from no other address", () => {
  renderMap();

  const { mapStyle } = screen.UNSAFE_getByType("Map").props;
  expect(JSON.stringify(mapStyle).match(/\w+:\/\/[^"]+/g)).toEqual([
    "asset://map/glyphs/{fontstack}/{range}.pbf",
    "asset://map/tiles/{z}/{x}/{y}.pbf",
  ]);
});

test("gives the camera its centre with the longitude first", () => {
  renderMap();

  expect(screen.UNSAFE_getByType("Camera").props.initialViewState).toEqual({
    center: [-56.2, -34.9],
    zoom: 15,
  });
});

test("reports the camera after a movement", () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });

  fireEvent(screen.UNSAFE_getByType("Map"), "regionDidChange", {
    nativeEvent: { center: [-56.2, -34.9], zoom: 16 },
  });

  expect(onCameraChange).toHaveBeenCalledWith({ center: POSITION, zoom: 16 });
});

test("a marker's press reaches the marker and not the map", () => {
  const onPress = jest.fn();
  const stopPropagation = jest.fn();
  renderMap({ markers: [{ id: "tip-1", position: POSITION, onPress }] });

  fireEvent.press(screen.UNSAFE_getByType("Marker"), { stopPropagation });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(stopPropagation).toHaveBeenCalledTimes(1);
});
