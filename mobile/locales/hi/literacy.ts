import type { literacy as english } from "../en/literacy";

export const literacy: typeof english = {};
