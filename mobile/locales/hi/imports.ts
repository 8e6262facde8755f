import type { imports as english } from "../en/imports";

export const imports: typeof english = { title: "बच्चों की लिस्ट जोड़ें" };
