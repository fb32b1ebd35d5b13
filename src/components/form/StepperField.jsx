import { useFormField } from "@hooks/useFormField";
import ListRow from "../ListRow";
import Stepper from "../Stepper";
import FieldFrame from "./FieldFrame";

const StepperField = ({ name, label, description, min, max }) => {
  const field = useFormField({ name });

  return (
    <FieldFrame field={field}>
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <Stepper
            label={label}
            value={field.value}
            min={min}
            max={max}
            onChange={field.onChange}
          />
        }
      />
    </FieldFrame>
  );
};

export default StepperField;
