import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import offerImages from "@assets/offerImages";
import ChoiceField from "@components/form/ChoiceField";
import FieldRow from "@components/form/FieldRow";
import SwitchField from "@components/form/SwitchField";
import TextField from "@components/form/TextField";
import RowGroup from "@components/RowGroup";
import { useCurrentHostel } from "@hooks/useAccount";
import ContentImageField from "@screens/common/ContentImageField";
import { OFFER_KINDS } from "@screens/common/Extras/offerText";
import { formatTypedAmount, parseTypedAmount } from "@utils/money";
import { getIntegerInputProps } from "../Content/integerInput";

const MAX_PRICE_MINOR = 1_000_000_000;
const MAX_DAILY_CAPACITY = 9999;
const EXAMPLE_PRICE_MINOR = 1250;

const OfferFields = () => {
  const { t } = useTranslation();
  const { currency } = useCurrentHostel();
  const kind = useWatch({ name: "kind" });
  const kindOptions = OFFER_KINDS.map((value) => ({
    value,
    label: t(`offer.kinds.${value}`),
  }));

  function validatePrice(text) {
    const priceMinor = parseTypedAmount(text, currency);
    if (priceMinor === null) {
      const example = formatTypedAmount({
        amountMinor: EXAMPLE_PRICE_MINOR,
        currency,
      });
      return t("offerEditor.priceInvalid", { example });
    }
    return priceMinor <= MAX_PRICE_MINOR || t("errors.TOO_LARGE");
  }

  return (
    <>
      <ContentImageField name="imageUrl" defaultImage={offerImages[kind]} />
      <ChoiceField
        name="kind"
        label={t("offerEditor.kind")}
        description={
          kind === "late_checkout" && t("offerEditor.lateCheckOutDescription")
        }
        options={kindOptions}
      />
      <TextField
        name="title"
        label={t("content.titleLabel")}
        isRequired
        maxLength={80}
        nextFieldName="priceText"
      />
      <FieldRow>
        <TextField
          name="priceText"
          label={t("offerEditor.price", { currency })}
          description={t("offerEditor.priceDescription")}
          isRequired
          validate={validatePrice}
          inputMode="decimal"
          maxLength={14}
          nextFieldName="dailyCapacityText"
        />
        <TextField
          name="dailyCapacityText"
          label={t("offerEditor.dailyCapacity")}
          placeholder={t("content.noLimit")}
          nextFieldName="body"
          {...getIntegerInputProps(MAX_DAILY_CAPACITY)}
        />
      </FieldRow>
      <TextField
        name="body"
        label={t("offerEditor.body")}
        hint={t("common.optional")}
        placeholder={t("offerEditor.bodyPlaceholder")}
        multiline
        maxLength={2000}
      />
      <RowGroup>
        <SwitchField
          name="active"
          label={t("content.active")}
          description={t("content.activeDescription")}
        />
        <SwitchField
          name="featured"
          label={t("offerEditor.featured")}
          description={t("offerEditor.featuredDescription")}
        />
      </RowGroup>
    </>
  );
};

export default OfferFields;
