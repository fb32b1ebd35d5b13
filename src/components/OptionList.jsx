import IconTile from "./IconTile";
import ListRow from "./ListRow";
import RadioIndicator from "./RadioIndicator";
import RowGroup from "./RowGroup";

/** Selects one of `options`, each `{ value, title, subtitle?, icon? }`. */
const OptionList = ({ label, options, value, onChange }) => (
  <RowGroup role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        leading={option.icon && <IconTile icon={option.icon} />}
        title={option.title}
        subtitle={option.subtitle}
        trailing={<RadioIndicator isSelected={option.value === value} />}
        onPress={() => onChange(option.value)}
      />
    ))}
  </RowGroup>
);

export default OptionList;
