import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Icon from "@components/Icon";
import DealCard from "./DealCard";

/** A DealCard that is one choice of a radio group. */
const DealOption = ({ isSelected, ...cardProps }) => (
  <DealCard
    role="radio"
    aria-checked={isSelected}
    tone={isSelected ? "warning" : undefined}
    trailing={
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? "warning" : "textSecondary"}
      />
    }
    {...cardProps}
  />
);

export default DealOption;
