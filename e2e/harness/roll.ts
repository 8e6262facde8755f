import { expect, type Locator } from "@playwright/test";
import type { Phone } from "./phone";

export const toggle = (phone: Phone, student: string, status: string) =>
  phone.control(student, "radiogroup").getByRole("radio", { name: status, exact: true });

/** Scrolls down until the list has drawn it. */
export async function scrollTo(phone: Phone, control: Locator) {
  await expect(async () => {
    if (!(await control.isVisible())) await phone.page.mouse.wheel(0, 400);
    await expect(control).toBeVisible({ timeout: 300 });
  }).toPass();
  return control;
}

/** Returns a function that says how many there have been since. */
export async function countTaps({ page }: Phone) {
  await page.evaluate(() => {
    window["taps"] = 0;
    addEventListener("pointerdown", () => (window["taps"] += 1), true);
  });
  return () => page.evaluate(() => window["taps"]);
}

export async function saveRoll(phone: Phone) {
  await phone.tap("Save");
  await expect(phone.control("Saved")).toBeVisible();
}
