import { useFormField } from "@hooks/useFormField";
import { useIsVoiceOverEnabled } from "@hooks/useIsVoiceOverEnabled";
import FieldFrame from "./FieldFrame";
import DropdownSelect from "./select/DropdownSelect";
import SheetSelect from "./select/SheetSelect";

/** Selects one of many `options`, each `{ value, label, keywords? }`. The search ignores case and accents. */
const SelectField = ({
  name,
  options,
  isSearchable = false,
  isRequired,
  validate,
  ...frameProps
}) => {
  const field = useFormField({ name, isRequired, validate });
  const selectedLabel = options.find(
    ({ value }) => value === field.value,
  )?.label;
  // Dropdown wraps its menu in one touchable, inside which VoiceOver reaches no option.
  const isVoiceOverEnabled = useIsVoiceOverEnabled();
  const Select =
    isSearchable && !isVoiceOverEnabled ? DropdownSelect : SheetSelect;

  return (
    <FieldFrame field={field} {...frameProps}>
      <Select
        field={field}
        label={frameProps.label}
        options={options}
        selectedLabel={selectedLabel}
        isSearchable={isSearchable}
      />
    </FieldFrame>
  );
};

export default SelectField;
