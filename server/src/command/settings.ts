import { fields } from "@field/core";
import { readFileSync } from "node:fs";
import { BlockList, isIP } from "node:net";
import { resolve } from "node:path";
import { createSecureContext } from "node:tls";
import { z } from "zod";
import { zoneOffset } from "../context";

export const SETTINGS_HELP = `
Settings, from the environment:
  PORT            port to listen on (3000)
  HOST            address to listen on (127.0.0.1)
  DATA_DIR        folder of the embedded database, for a trial or the demo (./data)
  DATABASE_URL    PostgreSQL, which turns production on: postgres://user:password@host/name
  ADMIN_EMAIL     invited as admin when no admin exists
  PUBLIC_URL      the address that invitations give: https://staff.example.org
  SMTP_URL        mail server for codes and invitations: smtps://user:password@host:465
  MAIL_FROM       sender of those mails: Field Staff <staff@example.org>
  TLS_CERT_FILE   certificate chain, in PEM
  TLS_KEY_FILE    its private key, in PEM
  TRUST_PROXY     instead of a certificate: the addresses of your HTTPS proxy, such as 127.0.0.1
  TIME_ZONE       the zone that decides "today" (Asia/Kolkata)

Production needs DATABASE_URL, SMTP_URL, MAIL_FROM, and a certificate or TRUST_PROXY.`;

type Environment = Record<string, string | undefined>;

export interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

export interface MailSettings {
  url: string;
  from: string;
}

export interface Listening {
  host: string;
  port: number;
  timeZone: string;
  certificate?: { cert: Buffer; key: Buffer };
  proxies?: string[];
}

export interface Settings extends Storage, Listening {
  adminEmail?: string;
  publicUrl?: string;
  mail?: MailSettings;
}

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet("127.0.0.0", 8);
LOOPBACK.addAddress("::1", "ipv6");

export function isLoopback(host: string): boolean {
  const address = host.toLowerCase().replace(/^\[|\]$/g, "");
  return address === "localhost" || LOOPBACK.check(address, isIP(address) === 6 ? "ipv6" : "ipv4");
}

const attempted = <Value>(read: (text: string) => Value, problem: string): z.ZodType<Value> =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(problem);
      return z.NEVER;
    }
  });

const checked = <Value>(field: z.ZodType<Value>, problem: string): z.ZodType<Value> =>
  attempted((text) => field.parse(text), problem);

const pemFile = attempted((path) => readFileSync(path), "must name a file that this user can read");
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const SPECIALS = "(write @ : / # ? % in a password as %40 %3A %2F %23 %3F %25)";

const storageSchema = z.object({
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: checked(
    z.url({ protocol: /^postgres(ql)?$/ }),
    `must look like postgres://user:password@host/name ${SPECIALS}`,
  ).optional(),
});

const listeningSchema = z.object({
  PORT: checked(fields.wholeNumber(0, 65_535, "invalid"), "must be a number up to 65535").default(3000),
  HOST: z.string().default("127.0.0.1"),
  TIME_ZONE: checked(z.string().refine(zoneOffset), "must be a zone such as Asia/Kolkata").default(
    "Asia/Kolkata",
  ),
});

const serveSchema = z.object({
  ...storageSchema.shape,
  ...listeningSchema.shape,
  ADMIN_EMAIL: checked(fields.email, "must be an email address").optional(),
  PUBLIC_URL: checked(
    z.url({ protocol: /^https$/ }).refine((url) => new URL(url).href === `${new URL(url).origin}/`),
    "must look like https://staff.example.org",
  ).optional(),
  SMTP_URL: checked(
    z.url({ protocol: /^smtps?$/, hostname: /./ }),
    `must look like smtps://user:password@host:465 ${SPECIALS}`,
  ).optional(),
  MAIL_FROM: checked(
    z.string().refine((from) => fields.email.parse(/<(.*)>$/.exec(from)?.[1] ?? from)),
    "must be an address, alone or as Field Staff <staff@example.org>",
  ).optional(),
  TLS_CERT_FILE: pemFile.optional(),
  TLS_KEY_FILE: pemFile.optional(),
  TRUST_PROXY: attempted(
    (list) => list.split(",").map((address) => network.parse(address.trim())),
    "must list the proxy's IP addresses or ranges, such as 127.0.0.1 or 10.0.0.0/24",
  ).optional(),
});

/** Messages name a setting and never quote it, since it may hold a password. */
function refuse(problems: (string | false | undefined)[]): void {
  const found = problems.filter(Boolean);
  if (found.length > 0) throw new Error(["Check the settings.", ...found].join("\n  "));
}

function parse<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  refuse(error?.issues.map(({ path, message }) => `${path.join()} ${message}.`) ?? []);
  return data as Values;
}

function isPair(certificate: Listening["certificate"]): boolean {
  try {
    return Boolean(createSecureContext(certificate));
  } catch {
    return false;
  }
}

export function readStorage(environment: Environment): Storage {
  const { DATA_DIR, DATABASE_URL } = parse(storageSchema, environment);
  return { dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL };
}

export function readSettings(environment: Environment): Settings {
  const given = parse(serveSchema, environment);
  const { DATABASE_URL: production, SMTP_URL: url, MAIL_FROM: from, TRUST_PROXY: proxies } = given;
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = given;
  const certificate = cert && key && { cert, key };
  refuse([
    production && !url && "SMTP_URL is missing: production sends sign-in codes by mail.",
    (production || url) && !from && "MAIL_FROM is missing: it is the sender of sign-in codes.",
    production &&
      !(cert || key || proxies) &&
      "TLS is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY if a proxy serves HTTPS.",
    cert && !key && "TLS_KEY_FILE is missing: TLS_CERT_FILE needs it.",
    key && !cert && "TLS_CERT_FILE is missing: TLS_KEY_FILE needs it.",
    certificate &&
      !isPair(certificate) &&
      "TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its own key, in PEM, with no passphrase.",
    !production &&
      !isLoopback(given.HOST) &&
      "HOST must be loopback in a trial. To serve other machines, set DATABASE_URL for production.",
    !production && proxies && "TRUST_PROXY needs DATABASE_URL: a trial is for this machine alone.",
  ]);
  return {
    ...readStorage(environment),
    host: given.HOST,
    port: given.PORT,
    timeZone: given.TIME_ZONE,
    adminEmail: given.ADMIN_EMAIL,
    publicUrl: given.PUBLIC_URL,
    mail: url && from ? { url, from } : undefined,
    certificate,
    proxies,
  };
}

/** The demo reads no setting that could lead it to real data or real people. */
export function readDemoSettings(environment: Environment, lan: boolean): Listening & { dataDir: string } {
  const { HOST, PORT, TIME_ZONE } = parse(listeningSchema, environment);
  refuse([!lan && !isLoopback(HOST) && "HOST must be loopback for the demo, unless you pass --lan."]);
  return {
    dataDir: readStorage({ DATA_DIR: environment.DATA_DIR }).dataDir,
    host: lan && isLoopback(HOST) ? "0.0.0.0" : HOST,
    port: PORT,
    timeZone: TIME_ZONE,
  };
}
