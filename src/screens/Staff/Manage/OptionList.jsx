import Check from "lucide-react-native/icons/check";
import Icon from "@components/Icon";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";

/** Selects one of `options`, each `{ value, title, subtitle? }`. */
const OptionList = ({ label, options, value, onChange }) => (
  <RowGroup role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={option.value === value}
        title={option.title}
        subtitle={option.subtitle}
        trailing={
          <Icon
            icon={Check}
            color={option.value === value ? "info" : "transparent"}
          />
        }
        onPress={() => onChange(option.value)}
      />
    ))}
  </RowGroup>
);

export default OptionList;
