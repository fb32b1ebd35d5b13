import Star from "lucide-react-native/icons/star";
import Icon from "@components/Icon";
import { useTheme } from "@hooks/useTheme";

const RatingStar = ({ isFilled, size }) => {
  const { colors } = useTheme();

  return (
    <Icon
      icon={Star}
      size={size}
      strokeWidth={1.5}
      color={isFilled ? "rating" : "textSecondary"}
      fill={isFilled ? colors.rating : "none"}
    />
  );
};

export default RatingStar;
