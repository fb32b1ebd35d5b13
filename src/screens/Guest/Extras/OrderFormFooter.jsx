import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import Notice from "@components/Notice";
import PriceBar from "@screens/common/Extras/PriceBar";
import { formatStayDate } from "@utils/dates";
import { getErrorMessage } from "@utils/errorMessages";
import { useOpenStaffChat } from "../useOpenStaffChat";

const OrderFormFooter = ({ offer, orderForm }) => {
  const { t } = useTranslation();
  const openStaffChat = useOpenStaffChat();
  const { form, quote, isQuoteStale, bestDeal, quantity, exceedsCapacity } =
    orderForm;

  const createChatAction = (draftText) => ({
    title: t("offer.askReception"),
    onPress: () => openStaffChat(draftText),
  });

  if (!quote.serviceDate) {
    return (
      <Button
        variant="secondary"
        {...createChatAction(t("offer.questionDraft", { title: offer.title }))}
      />
    );
  }

  const isFree = (bestDeal?.amountMinor ?? quote.subtotalMinor) === 0;
  const submitAction = {
    title: t(isFree ? "offer.bookFree" : "common.continue"),
    isLoading: form.isSubmitting || isQuoteStale,
    isDisabled: exceedsCapacity,
    requiresConnection: true,
    onPress: form.submit,
  };
  const chatAction = createChatAction(
    t("offer.orderDraft", {
      title: offer.title,
      quantity,
      date: formatStayDate(quote.serviceDate),
    }),
  );

  return (
    <>
      {form.submitError && (
        <Notice tone="error" message={getErrorMessage(form.submitError)} />
      )}
      <PriceBar
        subtotalMinor={quote.subtotalMinor}
        currency={quote.currency}
        deal={bestDeal}
        action={isFree || quote.canPayOnline ? submitAction : chatAction}
      />
    </>
  );
};

export default OrderFormFooter;
