import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { radii, shadows, sizes } from "@assets/scales";
import Divider from "@components/Divider";
import IconButton from "@components/IconButton";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { createThemedStyles, useTheme } from "@hooks/useTheme";

const MapControls = ({ onShowHostel, onShowGuest }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { runAction: showGuest, isPending } = useAsyncAction(onShowGuest);

  return (
    <View style={styles.controls}>
      <IconButton
        icon={BedDouble}
        label={t("map.showHostel")}
        variant="plain"
        onPress={onShowHostel}
      />
      <Divider />
      {isPending ? (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.textSecondary}
          style={styles.progress}
        />
      ) : (
        <IconButton
          icon={LocateFixed}
          label={t("map.showMyPosition")}
          variant="plain"
          onPress={showGuest}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  controls: {
    alignSelf: "flex-end",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  progress: { height: sizes.touchTarget },
}));

export default MapControls;
