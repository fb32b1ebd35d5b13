import { useFormField } from "@hooks/useFormField";
import ChipGroup from "../ChipGroup";
import SegmentedControl from "../SegmentedControl";
import FieldFrame from "./FieldFrame";

/** Selects one of a few `options`, as wrapping chips or, with `isSegmented`, as a segmented control. */
const ChoiceField = ({
  name,
  options,
  isSegmented = false,
  isRequired,
  validate,
  ...frameProps
}) => {
  const field = useFormField({ name, isRequired, validate });
  const controlProps = {
    options,
    label: frameProps.label,
    value: field.value,
    onChange: field.onChange,
  };

  return (
    <FieldFrame field={field} {...frameProps}>
      {isSegmented ? (
        <SegmentedControl {...controlProps} />
      ) : (
        <ChipGroup isWrapping {...controlProps} />
      )}
    </FieldFrame>
  );
};

export default ChoiceField;
