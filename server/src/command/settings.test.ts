import { resolve } from "node:path";
import { expect, test } from "vitest";
import { makeCertificate } from "../../test/production";
import { readDemoSettings, readSettings } from "./settings";

const PRODUCTION = {
  DATABASE_URL: "postgres://staff:s3cret@127.0.0.1/staff",
  SMTP_URL: "smtps://staff:s3cret@mail.example.org:465",
  MAIL_FROM: "Field Staff <staff@example.org>",
  TRUST_PROXY: "127.0.0.1, 10.0.0.0/24",
};

function refusalOf(environment) {
  try {
    readSettings(environment);
  } catch (error) {
    return error.message;
  }
}

test("with no settings, it is a trial on loopback in India's time", () => {
  expect(readSettings({ PORT: "", DATABASE_URL: " " })).toEqual({
    host: "127.0.0.1",
    port: 3000,
    dataDir: resolve("data"),
    timeZone: "Asia/Kolkata",
  });
});

test("settings are taken as people type them", () => {
  expect(readSettings({ ...PRODUCTION, PORT: " 8443 ", ADMIN_EMAIL: "Asha@Example.org " })).toMatchObject({
    port: 8443,
    adminEmail: "asha@example.org",
    proxies: ["127.0.0.1", "10.0.0.0/24"],
  });
});

test.each([
  "postgresql://staff:s3cret@db.example.org:5433/staff?sslmode=verify-full",
  "postgres:///staff?host=/var/run/postgresql",
])("the database may be at %s", (DATABASE_URL) => {
  expect(readSettings({ ...PRODUCTION, DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
});

test.each([
  ["SMTP_URL", ""],
  ["SMTP_URL", "mail.example.org"],
  ["SMTP_URL", "https://staff:s3cret@mail.example.org"],
  ["SMTP_URL", "smtps://staff:s3cret#1@mail.example.org"],
  ["MAIL_FROM", ""],
  ["MAIL_FROM", "Field Staff"],
  ["DATABASE_URL", "mysql://staff:s3cret@127.0.0.1/staff"],
  ["TRUST_PROXY", ""],
  ["TRUST_PROXY", "true"],
  ["TLS_CERT_FILE", "no-such-file.pem"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["TIME_ZONE", "India/Delhi"],
  ["ADMIN_EMAIL", "asha"],
])("production is refused when %s is '%s', by name and without its value", (name, value) => {
  const refusal = refusalOf({ ...PRODUCTION, [name]: value });
  expect(refusal).toContain(name);
  expect(refusal).not.toContain("s3cret");
});

test("all that production lacks is named at once", () => {
  expect(refusalOf({ DATABASE_URL: PRODUCTION.DATABASE_URL })).toMatch(/SMTP_URL.*MAIL_FROM.*TLS_CERT_FILE/s);
});

test("a certificate needs its own key", () => {
  const [ours, other] = [makeCertificate(), makeCertificate()];
  expect(refusalOf({ ...PRODUCTION, ...ours })).toBeUndefined();
  expect(refusalOf({ ...PRODUCTION, ...ours, TLS_KEY_FILE: "" })).toContain("TLS_KEY_FILE is missing");
  expect(refusalOf({ ...PRODUCTION, ...ours, TLS_KEY_FILE: other.TLS_KEY_FILE })).toContain("its own key");
});

test("a trial stays on this machine", () => {
  for (const HOST of ["localhost", "::1", "127.0.0.2"]) expect(refusalOf({ HOST })).toBeUndefined();
  for (const HOST of ["0.0.0.0", "::", "192.168.1.5", "127.0.0.1.example.org"])
    expect(refusalOf({ HOST })).toContain("HOST must be loopback");
  expect(refusalOf({ TRUST_PROXY: "127.0.0.1" })).toContain("TRUST_PROXY needs DATABASE_URL");
});

test("the demo leaves loopback only when asked, and takes no database or mail server", () => {
  expect(() => readDemoSettings({ HOST: "0.0.0.0" }, false)).toThrow("--lan");
  expect(readDemoSettings(PRODUCTION, true)).toEqual({ ...readDemoSettings({}, false), host: "0.0.0.0" });
});
