import RadioIndicator from "@components/RadioIndicator";
import DealCard from "./DealCard";

/** A DealCard that is one choice of a radio group. */
const DealOption = ({ isSelected, ...cardProps }) => (
  <DealCard
    role="radio"
    aria-checked={isSelected}
    tone={isSelected ? "warning" : undefined}
    trailing={
      <RadioIndicator isSelected={isSelected} selectedColor="warning" />
    }
    {...cardProps}
  />
);

export default DealOption;
