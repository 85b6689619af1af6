import { pathToFileURL } from "node:url";

import { startOidcProvider } from "./oidcProvider";
import { type MailMessage, startSmtpServer } from "./smtpServer";
import { LOCAL_GOOGLE_CLIENT_ID } from "../scripts/testAddresses";

type LocalServiceOptions = {
  oidcPort: number;
  objectStoreDirectory: string;
  onMailMessage: (message: MailMessage) => void;
};

type LocalServiceSettings = Record<
  "GOOGLE_ISSUER_URL" | "GOOGLE_CLIENT_IDS" | "SMTP_URL" | "MAIL_FROM" | "OBJECT_STORE_URL",
  string
>;

/** Resolves to the server settings that enable Google sign-in, password reset and data export. */
export async function startLocalServices({
  oidcPort,
  objectStoreDirectory,
  onMailMessage,
}: LocalServiceOptions): Promise<LocalServiceSettings> {
  return {
    GOOGLE_ISSUER_URL: await startOidcProvider(oidcPort),
    GOOGLE_CLIENT_IDS: LOCAL_GOOGLE_CLIENT_ID,
    SMTP_URL: await startSmtpServer(onMailMessage),
    MAIL_FROM: "Daypack <no-reply@example.com>",
    OBJECT_STORE_URL: pathToFileURL(objectStoreDirectory).href,
  };
}
