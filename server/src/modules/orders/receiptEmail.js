import { formatEmailDate } from "../../email/formatEmailDate.js";
import { sendEmail } from "../../email/sendEmail.js";
import { getTranslator } from "../../i18n.js";
import { formatMoney } from "../../money.js";
import { loadOrder } from "./orders.service.js";
import { findOrderUser } from "./orderStatus.service.js";

function buildReceiptRows(order, locale) {
  const t = getTranslator(locale);
  const formatAmount = (amountMinor) =>
    formatMoney({ amountMinor, currency: order.currency, locale });

  const rows = [
    {
      label: order.offerTitle,
      value: formatEmailDate(order.serviceDate, locale),
    },
    {
      label: `${order.quantity} × ${formatAmount(order.unitPriceMinor)}`,
      value: formatAmount(order.subtotalMinor),
    },
    order.dealId && {
      label: `${order.dealTitle}, ${order.discountPct}%`,
      value: formatAmount(order.amountMinor - order.subtotalMinor),
    },
    {
      label: t("extras.receiptEmail.total"),
      value: formatAmount(order.amountMinor),
    },
  ];
  return rows.filter(Boolean);
}

/** Does nothing after the account is deleted. */
export async function sendReceiptEmail(context, { orderId }) {
  const order = await loadOrder(context.db, orderId);
  const user = await findOrderUser(context.db, order);
  if (!user) {
    return;
  }

  const t = getTranslator(user.locale);
  const values = { hostelName: order.hostel.name, number: order.number };
  await sendEmail(context, {
    to: user.email,
    locale: user.locale,
    subject: t("extras.receiptEmail.subject", values),
    intro: t("extras.receiptEmail.intro", values),
    rows: buildReceiptRows(order, user.locale),
    outro: t("extras.receiptEmail.outro"),
  });
}
