import { Eta } from "eta";
import QRCode from "qrcode";
import { getTranslator } from "../../i18n.js";
import { getHostelSummary } from "./hostels.service.js";

const templates = new Eta({ views: import.meta.dirname, cache: true });

/** Returns HTML rather than PDF, because the browser has fonts for a hostel name in any script. */
export async function renderPoster(context, { hostelId, locale, scriptNonce }) {
  const hostel = await getHostelSummary(context, { hostelId });
  const qrCodeSvg = await QRCode.toString(`topbunk://hostel/${hostelId}`, {
    type: "svg",
    errorCorrectionLevel: "Q",
  });

  return templates.render("poster", {
    t: getTranslator(locale),
    locale,
    hostel,
    qrCodeSvg,
    scriptNonce,
  });
}
