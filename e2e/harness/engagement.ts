import { expect } from "@playwright/test";
import Papa from "papaparse";
import { readFileSync } from "node:fs";
import type { Phone } from "./phone";

/** A part of the screen on top, by its test id, and narrowed by its words. */
export const part = (phone: Phone, testId: string | RegExp, hasText?: string | RegExp) =>
  phone.page.getByTestId(testId).filter({ visible: true, hasText });

export async function openEngagement(phone: Phone, who) {
  await phone.signIn(who);
  await phone.tap(/^(Engagement|भागीदारी)$/);
  await expect(phone.control(/^(Refresh|अपडेट करें)$/)).toBeEnabled();
}

/** The list draws only what is near the screen, so a center is reached through the search box. */
export async function findCenter(phone: Phone, name: string) {
  await phone.page.getByRole("searchbox").fill(name);
  return part(phone, "center-card", name);
}

export async function choosePeriod(phone: Phone, period: string) {
  await phone.tap(/^(Period|अवधि):/);
  await phone.tap(period, "radio");
}

export async function chooseDates(phone: Phone, { from, to }) {
  await choosePeriod(phone, "Custom");
  await phone.field("From").fill(from);
  await phone.field("To").fill(to);
  await phone.tap("Show these dates");
}

/** From the open share sheet. */
export async function downloadCsv(phone: Phone, button: string) {
  const download = phone.page.waitForEvent("download");
  await phone.tap(button);
  const text = readFileSync(await (await download).path(), "utf8");
  return {
    text,
    rows: Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data,
  };
}

export async function shareCsv(phone: Phone, button: string) {
  await phone.tap("Share report");
  return downloadCsv(phone, button);
}
