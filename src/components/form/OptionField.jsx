import { useFormField } from "@hooks/useFormField";
import OptionList from "../OptionList";
import FieldFrame from "./FieldFrame";

/** An OptionList in a form. */
const OptionField = ({ name, label, options }) => {
  const field = useFormField({ name });

  return (
    <FieldFrame field={field} label={label}>
      <OptionList
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default OptionField;
