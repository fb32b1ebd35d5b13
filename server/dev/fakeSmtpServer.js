import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/**
 * Starts a loopback SMTP server that records each message in `emails`. Set `isDown` to reject messages.
 * It awaits `beforeResponse()`, when set, before it accepts a message.
 */
export async function startFakeSmtpServer() {
  const fake = { emails: [], isDown: false };

  async function receiveEmail(stream, session) {
    const { subject, text, html } = await PostalMime.parse(
      await buffer(stream),
    );
    await fake.beforeResponse?.();
    if (fake.isDown) {
      throw new Error("The fake SMTP server has isDown=true");
    }
    fake.emails.push({
      to: session.envelope.rcptTo[0].address,
      subject,
      text,
      html,
    });
  }

  const smtpServer = new SMTPServer({
    // The package's built-in certificate has expired.
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      receiveEmail(stream, session).then(() => callback(), callback),
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  // A killed client resets its connection, which smtp-server emits as an error.
  smtpServer.on("error", () => {});

  return Object.assign(fake, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    listEmailsTo: (address) =>
      fake.emails.filter((email) => email.to === address),
    getLatestCode: (address) =>
      fake
        .listEmailsTo(address)
        .map((email) => email.text.match(/^\d{6}$/m)?.[0])
        .findLast(Boolean),
    stop: promisify((callback) => smtpServer.close(callback)),
  });
}
