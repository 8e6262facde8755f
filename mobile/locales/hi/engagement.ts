import type { engagement as english } from "../en/engagement";

export const engagement: typeof english = {};
