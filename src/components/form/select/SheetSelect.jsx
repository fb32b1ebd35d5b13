import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useSheet } from "@hooks/useSheet";
import OptionList from "../../OptionList";
import SearchBox from "../../SearchBox";
import Sheet from "../../sheets/Sheet";
import PickerButton from "../PickerButton";
import { searchOptions } from "./searchOptions";

const SheetSelect = ({
  field,
  label,
  options,
  selectedLabel,
  isSearchable,
}) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [searchText, setSearchText] = useState("");
  const matchingOptions = searchOptions(options, searchText).map((option) => ({
    value: option.value,
    title: option.label,
  }));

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
        {isSearchable && (
          <SearchBox
            label={t("common.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <OptionList
          label={label}
          options={matchingOptions}
          value={field.value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
};

export default SheetSelect;
