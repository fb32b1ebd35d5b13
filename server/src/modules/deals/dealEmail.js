import { eq } from "drizzle-orm";
import { dealGrants, deals } from "../../db/schema/deals.js";
import { hostels } from "../../db/schema/hostels.js";
import { stays } from "../../db/schema/stays.js";
import { users } from "../../db/schema/users.js";
import { formatEmailDate } from "../../email/formatEmailDate.js";
import { sendEmail } from "../../email/sendEmail.js";
import { getTranslator } from "../../i18n.js";

/** Emails a future-booking deal. Does nothing after the account is deleted. */
export async function sendDealEmail(context, { grantId }) {
  const [grant] = await context.db
    .select({
      deal: deals,
      hostelName: hostels.name,
      email: users.email,
      locale: users.locale,
    })
    .from(dealGrants)
    .innerJoin(deals, eq(deals.id, dealGrants.dealId))
    .innerJoin(hostels, eq(hostels.id, deals.hostelId))
    .innerJoin(stays, eq(stays.id, dealGrants.stayId))
    .innerJoin(users, eq(users.id, stays.userId))
    .where(eq(dealGrants.id, grantId));
  if (!grant) {
    return;
  }

  const { deal, hostelName, email, locale } = grant;
  const t = getTranslator(locale);
  const values = {
    hostelName,
    discountPct: deal.discountPct,
    validUntil: formatEmailDate(deal.validUntil, locale),
  };
  await sendEmail(context, {
    to: email,
    locale,
    subject: t("extras.dealEmail.subject", values),
    intro: t("extras.dealEmail.intro", values),
    highlight: deal.code,
    outro: t("extras.dealEmail.outro", values),
  });
}
