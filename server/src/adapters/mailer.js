import nodemailer from "nodemailer";
import { ServiceUnavailableError } from "../http/errors.js";

// Shorter than the app's 15 s request timeout.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  // Nodemailer reads transport options from the URL's query.
  const transportUrl = new URL(smtpUrl);
  for (const option of [
    "connectionTimeout",
    "greetingTimeout",
    "socketTimeout",
  ]) {
    transportUrl.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(transportUrl.href);

  return {
    async send({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text, html });
      } catch (error) {
        // The original message can quote the recipient's address, which must stay out of logs.
        throw new ServiceUnavailableError(
          "MAIL_UNAVAILABLE",
          `SMTP delivery failed: code=${error.code} responseCode=${error.responseCode}`,
        );
      }
    },
  };
}
