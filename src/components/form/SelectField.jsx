import { useFormField } from "@hooks/useFormField";
import { useIsVoiceOverEnabled } from "@hooks/useIsVoiceOverEnabled";
import FieldFrame from "./FieldFrame";
import DropdownSelect from "./select/DropdownSelect";
import SheetSelect from "./select/SheetSelect";

/** Selects one of a few `options`, each `{ value, label }`. For a long list, use SearchSelectField. */
const SelectField = ({
  name,
  options,
  isRequired,
  validate,
  ...frameProps
}) => {
  const field = useFormField({ name, isRequired, validate });
  const selectedLabel = options.find(
    ({ value }) => value === field.value,
  )?.label;
  // Dropdown wraps its menu in one touchable, inside which VoiceOver reaches no option.
  const Select = useIsVoiceOverEnabled() ? SheetSelect : DropdownSelect;

  return (
    <FieldFrame field={field} {...frameProps}>
      <Select
        field={field}
        label={frameProps.label}
        options={options}
        selectedLabel={selectedLabel}
      />
    </FieldFrame>
  );
};

export default SelectField;
