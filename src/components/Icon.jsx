import { View } from "react-native";
import { useTheme } from "@hooks/useTheme";

/** `icon` is a component from "lucide-react-native/icons/<name>". The package's root import adds 1.6 MB. */
const Icon = ({
  icon: LucideIcon,
  size = 20,
  color = "text",
  ...iconProps
}) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} {...iconProps} />
    </View>
  );
};

export default Icon;
