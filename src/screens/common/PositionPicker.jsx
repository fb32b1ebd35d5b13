import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import { radii } from "@assets/scales";
import AppText from "@components/AppText";
import Button from "@components/Button";
import MapPin from "@components/map/MapPin";
import MapView from "@components/map/MapView";
import { createThemedStyles } from "@hooks/useTheme";

const ZOOM = 15.5;

/** The pin stays in the middle while the map moves below it, so a finger never hides the position. */
const PositionPicker = ({ initialPosition, onConfirm }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [target, setTarget] = useState(initialPosition);
  const [position, setPosition] = useState(initialPosition);

  function moveTo(newPosition) {
    setTarget(newPosition);
    setPosition(newPosition);
  }

  return (
    <>
      <AppText color="textSecondary">{t("positionField.instructions")}</AppText>
      <View>
        <MapView
          target={target}
          initialZoom={ZOOM}
          onPress={moveTo}
          onCameraChange={({ center }) => setPosition(center)}
          style={styles.map}
        />
        <View style={[StyleSheet.absoluteFill, styles.upperHalf]}>
          <MapPin icon={MapPinIcon} isSelected />
          <View style={styles.pinStem} />
        </View>
      </View>
      <Button
        title={t("positionField.confirm")}
        onPress={() => onConfirm(position)}
      />
    </>
  );
};

const useStyles = createThemedStyles((colors) => ({
  map: { aspectRatio: 0.9, borderRadius: radii.card },
  upperHalf: {
    bottom: "50%",
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  pinStem: {
    width: 3,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

export default PositionPicker;
