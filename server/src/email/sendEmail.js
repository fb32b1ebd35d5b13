import { Eta } from "eta";

const templates = new Eta({ views: import.meta.dirname, cache: true });

/**
 * Sends one message as plain text and HTML. All values are plain text.
 * @param {object} message
 * @param {string} message.intro Opening paragraph.
 * @param {string} [message.highlight] A code, shown in large type.
 * @param {{ label: string, value: string }[]} [message.rows] Table rows, as on a receipt.
 * @param {string} [message.outro] Closing paragraph.
 */
export async function sendEmail(
  { mailer },
  { to, locale, subject, intro, highlight, rows = [], outro },
) {
  const table = rows.map(({ label, value }) => `${label}: ${value}`).join("\n");

  await mailer.send({
    to,
    subject,
    text: [intro, highlight, table, outro].filter(Boolean).join("\n\n"),
    html: templates.render("layout", {
      locale,
      intro,
      highlight,
      rows,
      outro,
    }),
  });
}
