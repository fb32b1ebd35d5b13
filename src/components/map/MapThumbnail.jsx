import { useMemo } from "react";
import { radii } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import Touchable from "../Touchable";
import MapPin from "./MapPin";
import MapView from "./MapView";
import { findCameraWithHostel } from "./thumbnailCamera";
import { useHostelPosition } from "./useHostelPosition";

const ZOOM = 15;

/** A small static map with one pin. The whole map is a button. */
const MapThumbnail = ({ position, icon, label, onPress }) => {
  const styles = useStyles();
  const hostelPosition = useHostelPosition();
  const cameraWithHostel = useMemo(
    () => findCameraWithHostel(position, hostelPosition),
    [hostelPosition, position],
  );
  const marker = {
    id: "pin",
    position,
    element: <MapPin icon={icon} isSelected />,
  };

  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <MapView
        target={cameraWithHostel ?? position}
        initialZoom={cameraWithHostel?.zoom ?? ZOOM}
        labelsHostel={Boolean(cameraWithHostel)}
        markers={[marker]}
        isInteractive={false}
        style={styles.map}
      />
    </Touchable>
  );
};

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 170,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default MapThumbnail;
