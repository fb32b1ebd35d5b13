import { View } from "react-native";
import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import { radii, sizes, spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import AppText from "../AppText";
import Icon from "../Icon";
import Row from "../Row";
import { PIN_SHADOW } from "./MapPin";

/** The element of the hostel's marker, whose anchor is "bottom". */
const HostelLabel = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View collapsable={false} style={styles.frame}>
      <Row gap="xs" style={styles.label}>
        <Icon icon={BedDouble} size={15} color="background" />
        <AppText
          variant="caption"
          weight="bold"
          color="background"
          maxFontSizeMultiplier={1.2}
        >
          {t("map.yourHostel")}
        </AppText>
      </Row>
      <View style={styles.stem} />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  label: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.info,
    boxShadow: PIN_SHADOW,
  },
  stem: {
    width: 3,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.info,
  },
}));

export default HostelLabel;
