import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import uniqBy from "lodash/uniqBy";
import AppText from "@components/AppText";
import Column from "@components/Column";
import ChoiceField from "@components/form/ChoiceField";
import DateField from "@components/form/DateField";
import FieldRow from "@components/form/FieldRow";
import SelectField from "@components/form/SelectField";
import SwitchField from "@components/form/SwitchField";
import TextField from "@components/form/TextField";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import DealCard from "@screens/common/Extras/DealCard";
import { formatFullDate } from "@utils/dates";
import { getIntegerInputProps } from "../Content/integerInput";
import { useManagedOffersQuery } from "../Offers/useManagedOffersQuery";
import {
  ANY_OFFER,
  DEAL_AUDIENCES,
  parseDealFormValues,
} from "./dealFormValues";

const MAX_QUANTITY = 50;

const DealPreview = ({ offers }) => {
  const { t } = useTranslation();
  const deal = parseDealFormValues(useWatch());
  const offerTitle = offers.find(({ id }) => id === deal.offerId)?.title;

  return (
    <Column gap="sm">
      <AppText variant="small" weight="medium" color="textSecondary">
        {t("content.preview")}
      </AppText>
      <DealCard
        deal={{
          ...deal,
          offerTitle,
          title: deal.title || t("content.deals.create"),
          discountPct: deal.discountPct || 0,
        }}
      />
    </Column>
  );
};

const LimitFields = ({ offers }) => {
  const { t } = useTranslation();
  const offerOptions = [
    { value: ANY_OFFER, label: t("deal.forAnyOffer") },
    ...offers.map(({ id, title }) => ({ value: id, label: title })),
  ];

  return (
    <>
      <SectionHeader title={t("dealEditor.limits")} />
      <SelectField
        name="offerId"
        label={t("dealEditor.offer")}
        options={offerOptions}
      />
      <TextField
        name="maxQuantity"
        label={t("dealEditor.maxQuantity")}
        placeholder={t("content.noLimit")}
        {...getIntegerInputProps(MAX_QUANTITY)}
      />
      <SwitchField name="isSingleUse" label={t("dealEditor.singleUse")} />
    </>
  );
};

/** Returns the hostel's offers, and the offer of `savedDeal` if that was deleted. */
function useDealOffers(savedDeal) {
  const { t } = useTranslation();
  const offers = useManagedOffersQuery().currentData?.items;
  if (!offers || !savedDeal?.offerId) {
    return offers ?? [];
  }

  const deletedOffer = {
    id: savedDeal.offerId,
    title: t("dealEditor.deletedOffer", { title: savedDeal.offerTitle }),
  };
  return uniqBy([...offers, deletedOffer], "id");
}

const DealFields = ({ savedDeal, today }) => {
  const { t } = useTranslation();
  const offers = useDealOffers(savedDeal);
  const [audience, forFutureBooking] = useWatch({
    name: ["audience", "forFutureBooking"],
  });

  const purposeOptions = [
    { value: false, label: t("extras.title") },
    { value: true, label: t("dealEditor.futureBooking") },
  ];
  const audienceOptions = Object.keys(DEAL_AUDIENCES).map((value) => ({
    value,
    label: t(`dealEditor.audiences.${value}.label`),
  }));

  return (
    <>
      <DealPreview offers={offers} />
      <TextField
        name="title"
        label={t("content.titleLabel")}
        isRequired
        maxLength={80}
        nextFieldName="discountPct"
      />
      <FieldRow>
        <TextField
          name="discountPct"
          label={t("dealEditor.discount")}
          isRequired
          nextFieldName="code"
          {...getIntegerInputProps(100)}
        />
        <TextField
          name="code"
          label={t("dealEditor.code")}
          isRequired
          maxLength={32}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <DateField
        name="validUntil"
        label={t("dealEditor.validUntil")}
        minDate={today}
        formatValue={formatFullDate}
        isRequired
      />
      <ChoiceField
        name="forFutureBooking"
        label={t("dealEditor.purpose")}
        description={
          forFutureBooking && t("dealEditor.futureBookingDescription")
        }
        options={purposeOptions}
        isSegmented
      />
      <ChoiceField
        name="audience"
        label={t("dealEditor.audience")}
        description={t(`dealEditor.audiences.${audience}.description`)}
        options={audienceOptions}
      />
      {!forFutureBooking && <LimitFields offers={offers} />}
      <RowGroup>
        <SwitchField
          name="active"
          label={t("content.active")}
          description={t("content.activeDescription")}
        />
      </RowGroup>
    </>
  );
};

export default DealFields;
