import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import illustrations from "@assets/illustrations.json";
import { radii } from "@assets/scales";
import { createThemedStyles } from "@hooks/useTheme";

const ASPECT_RATIO = 4 / 3;

/** `name` is a key of assets/illustrations.json. The dark scheme puts it on a light background. */
const Illustration = ({ name, width = 220 }) => {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.background}>
      <SvgXml
        xml={illustrations[name]}
        width={width}
        height={width / ASPECT_RATIO}
      />
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  background: {
    alignSelf: "center",
    borderRadius: radii.sheet * 2,
    backgroundColor: colors.illustrationBackground,
  },
}));

export default Illustration;
