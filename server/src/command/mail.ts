import type { Language } from "@field/core";
import { createTransport } from "nodemailer";
import { CODE_LIFE_MINUTES } from "../auth/codes";
import type { CodeMessage, Invitee } from "../context";
import { isLoopback, type MailSettings } from "./settings";

const CODE_WORDS: Record<Language, { subject: string; body(code: string): string }> = {
  en: {
    subject: "Your Field Staff sign-in code",
    body: (code) =>
      `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this mail.`,
  },
  hi: {
    subject: "Field Staff में लॉग इन करने का OTP",
    body: (code) =>
      `लॉग इन करने के लिए आपका OTP है ${code}\n\nयह ${CODE_LIFE_MINUTES} मिनट तक, एक ही बार चलेगा। इसे किसी को न बताएँ। अगर आपने OTP नहीं माँगा था, तो इस मेल को अनदेखा करें।`,
  },
};

const INVITATION_SUBJECT = "You are invited to Field Staff / Field Staff का इनवाइट";

function invitationWords({ name, email }: Invitee, address: string | undefined): string[] {
  const [open, openInHindi] = address
    ? [`Open it here:\n${address}`, `इसे यहाँ खोलें:\n${address}`]
    : ["Ask your coordinator for the app.", "ऐप अपने कोऑर्डिनेटर से लें।"];
  return [
    `Hello ${name},\n\nYou are invited to the Field Staff app. ${open}\n\nSign in with ${email}. We will then mail you a code.`,
    `नमस्ते ${name},\n\nआपको Field Staff ऐप का इनवाइट मिला है। ${openInHindi}\n\n${email} से लॉग इन करें। फिर हम आपको मेल पर OTP भेजेंगे।`,
  ];
}

export interface Mailer {
  sendCode(message: CodeMessage): Promise<void>;
  sendInvitation(invitee: Invitee, address: string | undefined): Promise<void>;
}

/** Short enough that the app hears "mail is down" before its own time-out. */
const PATIENCE_MS = 8000;
const WRONG_SETTING = ["EAUTH", "ENOAUTH", "ETLS"];

interface MailFault extends Error {
  code?: string;
  responseCode?: number;
}

/** A mail server's own words may quote an address. */
const kindOf = ({ code, responseCode }: MailFault): string => [code, responseCode].filter(Boolean).join(" ");

export async function printCode({ email, code }: CodeMessage): Promise<void> {
  console.log(`Sign-in code for ${email}: ${code}`);
}

/** A refused login stops the start. A mail server that is down does not: signed-in phones can still sync. */
export async function openMail({ url, from }: MailSettings): Promise<Mailer> {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(new URL(url).hostname),
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  await transport.verify().catch((fault: MailFault) => {
    if (WRONG_SETTING.includes(fault.code ?? ""))
      throw new Error(`SMTP_URL does not work: the mail server refused the login or TLS (${kindOf(fault)}).`);
    console.warn(`SMTP_URL cannot be used now (${fault.message}). Nobody can sign in until it can.`);
  });

  async function send(email: string, subject: string, parts: string[]): Promise<void> {
    await transport.sendMail({
      from,
      to: { name: "", address: email },
      subject,
      text: `${parts.join("\n\n---\n\n")}\n`,
      headers: { "Auto-Submitted": "auto-generated" },
    });
  }

  // Nobody has chosen a language before their first sign-in, so each mail has both.
  return {
    sendCode({ email, code, language }) {
      const [theirs, other] = [CODE_WORDS[language], CODE_WORDS[language === "hi" ? "en" : "hi"]];
      return send(email, theirs.subject, [theirs.body(code), other.body(code)]).catch((fault: MailFault) => {
        console.warn(`A sign-in code could not be sent through SMTP_URL (${kindOf(fault)}).`);
        throw fault;
      });
    },
    sendInvitation: (invitee, address) =>
      send(invitee.email, INVITATION_SUBJECT, invitationWords(invitee, address)).catch((fault: MailFault) =>
        console.warn(`An invitation could not be sent through SMTP_URL (${kindOf(fault)}).`),
      ),
  };
}
