// What production needs, all on loopback: a database, a mail server and a certificate.
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";
import { ADMIN_EMAIL } from "./client";
import { backendAt, launch, scratchFolder } from "./command";
import { createDatabase } from "./postgres";

export const MAIL_PASSWORD = "mail-s3cret";

export function makeCertificate() {
  const folder = scratchFolder();
  const [cert, key] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const options = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1`;
  execFileSync("openssl", [...options.split(" "), "-out", cert, "-keyout", key], { stdio: "pipe" });
  return { TLS_CERT_FILE: cert, TLS_KEY_FILE: key };
}

function bodyOf(raw: string) {
  const body = raw.slice(raw.indexOf("\r\n\r\n"));
  if (/encoding: base64/i.test(raw)) return Buffer.from(body, "base64").toString();
  return decodeURIComponent(body.replaceAll("=\r\n", "").replaceAll("=", "%"));
}

export async function startMailServer() {
  const mail = { url: "", refusing: false, inbox: [] as { to: string; raw: string; text: string }[] };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === MAIL_PASSWORD ? done(null, { user: username }) : done(new Error("Wrong login")),
    onRcptTo: ({ address }, _session, done) =>
      done(mail.refusing ? new Error(`No room for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const raw = (await buffer(stream)).toString();
      mail.inbox.push({ to: envelope.rcptTo[0].address, raw, text: bodyOf(raw) });
      done();
    },
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise<void>((closed) => server.close(closed)));
  mail.url = `smtp://staff:${MAIL_PASSWORD}@127.0.0.1:${(listener.address() as any).port}`;
  return mail;
}

export async function productionSettings() {
  const mail = await startMailServer();
  const settings = {
    DATABASE_URL: await createDatabase(process.env.TEST_DATABASE_URL),
    SMTP_URL: mail.url,
    MAIL_FROM: "Field Staff <staff@example.org>",
    ADMIN_EMAIL,
    ...makeCertificate(),
  };
  return { mail, settings };
}

/** `field-staff serve` in production. `changes` replaces settings; an empty one is as good as none. */
export async function startProduction(changes: Record<string, string> = {}) {
  const { mail, settings } = await productionSettings();
  const command = launch(["serve"], { ...settings, ...changes });
  const codeFor = (email) => /\d{6}/.exec(mail.inbox.findLast(({ to }) => to === email).text)[0];
  const backend = backendAt(await command.serving(), codeFor, readFileSync(settings.TLS_CERT_FILE));
  return { mail, settings, command, backend };
}
