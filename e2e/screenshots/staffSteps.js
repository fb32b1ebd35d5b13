import { getText, openTab } from "../support/phone.js";

export async function openManageSection(page, { t, name }) {
  await openTab(page, t("manage.title"));
  await getText(page, t(`manage.sections.${name}`)).click();
}
