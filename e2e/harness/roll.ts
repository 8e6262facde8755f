import { expect } from "@playwright/test";
import type { Phone } from "./phone";

export const toggle = (phone: Phone, student: string, status: string) =>
  phone.control(student, "radiogroup").getByRole("radio", { name: status, exact: true });

export async function saveRoll(phone: Phone) {
  await phone.tap("Save");
  await expect(phone.control("Saved")).toBeVisible();
}
