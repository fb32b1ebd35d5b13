import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useNavigation } from "@react-navigation/native";
import { useGetOrderQuoteQuery } from "@api";
import Column from "@components/Column";
import SubmitButton from "@components/form/SubmitButton";
import TextField from "@components/form/TextField";
import Notice from "@components/Notice";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import TextButton from "@components/TextButton";
import { useApiForm } from "@hooks/useApiForm";
import { useAsyncAction } from "@hooks/useAsyncAction";
import { useIsOffline } from "@hooks/useIsOffline";
import DealOption from "@screens/common/Extras/DealOption";
import { getErrorMessage } from "@utils/errorMessages";
import { useOrderCreation } from "./orderQueries";

/** An order's price is fixed, so another deal means a new order, which replaces this one. */
const DealPicker = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createPendingOrder = useOrderCreation();
  const isOffline = useIsOffline();
  const [error, setError] = useState(null);
  const { stayId, offerId, quantity, serviceDate } = order;
  const selection = { stayId, offerId, quantity, serviceDate };
  const quoteQuery = useGetOrderQuoteQuery(selection);

  async function replaceOrder(dealFields) {
    setError(null);
    const { id } = await createPendingOrder({ ...selection, ...dealFields });
    navigation.setParams({ orderId: id });
  }

  const { runAction: selectDeal } = useAsyncAction(
    (dealId) => replaceOrder({ dealId }),
    setError,
  );
  const codeForm = useApiForm({
    defaultValues: { dealCode: "" },
    onSubmit: replaceOrder,
  });

  return (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <QueryContent query={quoteQuery} skeleton={<Skeleton height={74} />}>
        {({ deals }) =>
          deals.length > 0 && (
            <Column
              gap="sm"
              role="radiogroup"
              aria-label={t("dealPicker.title")}
            >
              {deals.map((deal) => (
                <DealOption
                  key={deal.id}
                  deal={deal}
                  isSelected={deal.id === order.dealId}
                  disabled={isOffline || deal.id === order.dealId}
                  onPress={() => selectDeal(deal.id)}
                />
              ))}
            </Column>
          )
        }
      </QueryContent>
      <FormProvider {...codeForm}>
        <TextField
          name="dealCode"
          label={t("dealPicker.code")}
          isRequired
          maxLength={32}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={codeForm.submit}
        />
      </FormProvider>
      <SubmitButton form={codeForm} title={t("dealPicker.apply")} />
      {Boolean(order.dealId) && (
        <TextButton
          title={t("dealPicker.remove")}
          requiresConnection
          onPress={() => selectDeal(null)}
        />
      )}
    </>
  );
};

export default DealPicker;
