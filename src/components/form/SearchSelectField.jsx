import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useFormField } from "@hooks/useFormField";
import { useSheet } from "@hooks/useSheet";
import { joinDetails } from "@utils/text";
import Sheet from "../sheets/Sheet";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";
import SearchableOptionList from "./select/SearchableOptionList";

/**
 * Selects one of hundreds of `values` in a full-height sheet with a search box.
 * @param {(value) => { label, detail?, keywords? }} props.describeValue Runs on all `values` only while the sheet is open.
 * @param {string[]} props.suggestedValues Listed first, after the current value.
 * @param {string} props.searchLabel Says what the search matches.
 */
const SearchSelectField = ({
  name,
  values,
  describeValue,
  suggestedValues,
  searchLabel,
  isRequired,
  ...frameProps
}) => {
  const field = useFormField({ name, isRequired });
  const sheet = useSheet();
  const { label, detail } = field.value ? describeValue(field.value) : {};

  function selectValue(value) {
    field.onChange(value);
    sheet.close();
  }

  return (
    <FieldFrame field={field} {...frameProps}>
      <PickerButton
        label={frameProps.label}
        valueText={joinDetails([label, detail])}
        icon={ChevronDown}
        isInvalid={Boolean(field.errorMessage)}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={frameProps.label} isFullHeight>
        <SearchableOptionList
          values={values}
          describeValue={describeValue}
          suggestedValues={[field.value, ...suggestedValues]}
          searchLabel={searchLabel}
          selectedValue={field.value}
          onSelect={selectValue}
        />
      </Sheet>
    </FieldFrame>
  );
};

export default SearchSelectField;
