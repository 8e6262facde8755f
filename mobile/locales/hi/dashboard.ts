import type { dashboard as english } from "../en/dashboard";

export const dashboard: typeof english = {
  allPrograms: "सभी प्रोग्राम",
  allSchools: "सभी स्कूल",
  yourReach: "सिर्फ़ आपके स्कूल और सेंटर गिने गए हैं।",
  notRefreshed: "ये फ़ोन में रखे आँकड़े हैं। {{cause}}",
  counts: { schools: "स्कूल", cohorts: "सत्र के समूह", students: "बच्चे", activeTutors: "चालू ट्यूटर" },
  attendance: {
    title: "हाज़िरी",
    basis: "{{marks}} में से {{present}} बार हाज़िर",
    excused: "{{excused}} छुट्टी, जो गिनी नहीं गई",
    none: "इन दिनों में किसी को हाज़िर या गैरहाज़िर नहीं लगाया गया।",
    by: {
      day: "हर दिन की हाज़िरी",
      week: "हर हफ़्ते की हाज़िरी",
      month: "हर महीने की हाज़िरी",
      year: "हर साल की हाज़िरी",
    },
  },
  progression: {
    title: "प्रगति",
    up_one: "{{students}} बच्चे का लेवल बढ़ा",
    up_other: "{{students}} बच्चों का लेवल बढ़ा",
    down_one: "{{students}} बच्चे का लेवल घटा",
    down_other: "{{students}} बच्चों का लेवल घटा",
    by: {
      day: "हर दिन कितनों का लेवल बढ़ा",
      week: "हर हफ़्ते कितनों का लेवल बढ़ा",
      month: "हर महीने कितनों का लेवल बढ़ा",
      year: "हर साल कितनों का लेवल बढ़ा",
    },
  },
  cohortsOf: "{{program}} के सत्र के समूह: {{names}}",
  levels: {
    title: "किस लेवल पर कितने बच्चे",
    baseline: "बेसलाइन पर",
    now: "अभी",
    atEnd: "{{date}} को",
    assessed_one: "{{students}} बच्चे का टेस्ट हुआ",
    assessed_other: "{{students}} बच्चों का टेस्ट हुआ",
    none: "इन दिनों में इस विषय में किसी का टेस्ट नहीं हुआ।",
    share: "स्कूल के हिसाब से भेजें (CSV)",
  },
  howCounted:
    "स्कूल, बच्चे और ट्यूटर आज की गिनती हैं, तारीखें चाहे जो चुनें। बच्चों में वे भी शामिल हैं जो छोड़ चुके हैं या जिनकी जानकारी हटा दी गई है। जो काम किसी फ़ोन से भेजना बाकी है, वह गिना नहीं गया।",
};
