import { useFormField } from "@hooks/useFormField";
import SwitchRow from "../SwitchRow";
import FieldFrame from "./FieldFrame";

const SwitchField = ({ name, validate, label, description }) => {
  const field = useFormField({ name, validate });

  return (
    <FieldFrame field={field}>
      <SwitchRow
        title={label}
        subtitle={description}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default SwitchField;
