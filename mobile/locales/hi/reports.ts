import type { reports as english } from "../en/reports";

export const reports: typeof english = {
  funder: { title: "फ़ंडर के लिए रिपोर्ट" },
  register: { title: "हाज़िरी रजिस्टर" },
};
