import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useSheet } from "@hooks/useSheet";
import OptionList from "../../OptionList";
import Sheet from "../../sheets/Sheet";
import PickerButton from "../PickerButton";

const SheetSelect = ({ field, label, options, selectedLabel }) => {
  const sheet = useSheet();

  function selectValue(value) {
    field.onChange(value);
    sheet.close();
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedLabel}
        icon={ChevronDown}
        isInvalid={Boolean(field.errorMessage)}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={label}>
        <OptionList
          label={label}
          options={options.map((option) => ({
            value: option.value,
            title: option.label,
          }))}
          value={field.value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
};

export default SheetSelect;
