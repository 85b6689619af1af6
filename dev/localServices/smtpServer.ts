// A local SMTP server. It passes each message to a callback and delivers nothing.

import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export type MailMessage = { recipient: string; subject: string; text: string };

/** Resolves to the server's URL. */
export async function startSmtpServer(onMessage: (message: MailMessage) => void): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = "", text = "" }) => {
          for (const { address } of envelope.rcptTo) {
            onMessage({ recipient: address, subject, text });
          }
          callback();
        })
        .catch(callback);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
