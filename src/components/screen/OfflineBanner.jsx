import { useTranslation } from "react-i18next";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { spacing } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";
import Column from "../Column";
import IconText from "../IconText";

/** Extends under the status bar by `topInset`. */
const OfflineBanner = ({ topInset }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column
      role="status"

      style={[styles.banner, { paddingTop: topInset + spacing.sm }]}
    >
      <IconText
        icon={WifiOff}
        text={t("common.offlineBanner")}
        color="white"
        justify="center"
        maxFontSizeMultiplier={1.4}
      />
    </Column>
  );
};

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.offlineBanner,
  },
}));

export default OfflineBanner;
