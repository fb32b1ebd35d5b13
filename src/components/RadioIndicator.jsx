import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Icon from "./Icon";

const RadioIndicator = ({ isSelected, selectedColor = "info" }) =>
  isSelected ? (
    <Icon icon={CircleCheck} size={22} color={selectedColor} />
  ) : (
    <Icon icon={Circle} size={22} strokeWidth={1.5} color="textSecondary" />
  );

export default RadioIndicator;
