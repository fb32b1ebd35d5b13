import { useState } from "react";
import { useTranslation } from "react-i18next";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { listCodePageOptions } from "./CodePageQuestion";
import SelectRow from "./SelectRow";

const DATE_ORDER_EXAMPLES = { dmy: "31/12/2030", mdy: "12/31/2030" };

/** A file needs a surname column or a full name column, so both show until one is chosen. */
function listNameFields({ surname, fullName }) {
  if (surname) {
    return ["surname"];
  }
  return fullName ? ["fullName"] : ["surname", "fullName"];
}

const ColumnMapping = ({ bookingImport, isDisabled }) => {
  const { t } = useTranslation();
  const {
    layout,
    preview,
    previewError,
    codePage,
    setCodePage,
    setColumn,
    setDateOrder,
  } = bookingImport;
  const { columns, columnMapping } = layout;
  const missingFields = previewError?.details.missingFields ?? [];
  // When a required column was not recognized, the optional ones probably were not either.
  const [showsAllFields, setShowsAllFields] = useState(
    missingFields.length > 0,
  );

  const fields = showsAllFields
    ? Object.keys(columnMapping)
    : [
        "reference",
        ...listNameFields(columnMapping),
        "arrival",
        "departure",
        "status",
      ];
  const columnOptions = [
    ...columns.map(({ name, sampleValue }) => ({
      value: name,
      title: name,
      subtitle: sampleValue,
    })),
    { value: null, title: t("bookingImport.noColumn") },
  ];
  const dateOrderOptions = Object.entries(DATE_ORDER_EXAMPLES).map(
    ([value, subtitle]) => ({
      value,
      title: t(`bookingImport.dateOrders.${value}`),
      subtitle,
    }),
  );

  return (
    <>
      <SectionHeader
        title={t("bookingImport.columns")}
        actionTitle={showsAllFields ? undefined : t("common.seeAll")}
        onActionPress={() => setShowsAllFields(true)}
      />
      <RowGroup>
        {fields.map((field) => (
          <SelectRow
            key={field}
            label={t(`bookingImport.fields.${field}`)}
            description={t("bookingImport.columnDescription")}
            options={columnOptions}
            value={columnMapping[field]}
            isMissing={missingFields.includes(field)}
            isDisabled={isDisabled}
            onChange={(columnName) => setColumn(field, columnName)}
          />
        ))}
        {Boolean(preview?.dateOrder) && (
          <SelectRow
            label={t("bookingImport.dateOrder")}
            options={dateOrderOptions}
            value={preview.dateOrder}
            isDisabled={isDisabled}
            onChange={setDateOrder}
          />
        )}
        {Boolean(codePage) && (
          <SelectRow
            label={t("bookingImport.codePage")}
            options={listCodePageOptions(layout)}
            value={codePage}
            isDisabled={isDisabled}
            onChange={setCodePage}
          />
        )}
      </RowGroup>
    </>
  );
};

export default ColumnMapping;
