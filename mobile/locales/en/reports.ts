export const reports = {
  funder: {
    title: "Funder's report",
    reached_one: "{{children}} child",
    reached_other: "{{children}} children",
    language: "Language of the report",
    languages: { en: "English", hi: "हिन्दी" },
    help: "An A4 page with these figures by district and center, the weekly trend and the method. It names no child.",
    print: "Make the PDF",
    none: "Nothing to report for this period",
    noneHelp: "Choose a longer period, or all classes.",
  },
  page: {
    upTo: "From the start to {{date}}",
    centers_one: "{{count}} center",
    centers_other: "{{count}} centers",
    districts_one: "{{count}} district",
    districts_other: "{{count}} districts",
    partial: "Only the batches of the person who made this report",
    lead: {
      children_one: "{{children}} child took part.",
      children_other: "{{children}} children took part.",
      attendance: "They were in class {{pct}} of the time.",
      finished: "In the batches that finished, {{pct}} of those who stayed on completed their course.",
    },
    children: "Children reached",
    girls: "Girls: {{girls}} ({{pct}})",
    boys: "Boys: {{boys}}",
    stayed: "{{stayed}} stayed on",
    dropped: "{{dropped}} dropped out",
    present: "Present {{present}} of {{times}} times",
    before: "{{pct}} in the period before",
    recent: "{{pct}} in the last 4 weeks",
    completed: "{{completed}} of {{stayed}} so far",
    finished: "{{pct}} in finished batches",
    noneFinished: "No finished batch to judge by yet",
    trend: "Attendance by week",
    weeks: "the latest {{weeks}} weeks, in %",
    by: { district: "By district", center: "By district and center" },
    place: { district: "District", center: "District, center" },
    columns: {
      children: "Children",
      girls: "Girls",
      boys: "Boys",
      enrolled: "Enrolments",
      attendance: "Attendance",
      completion: "Completion",
      finished: "In finished batches",
    },
    total: "Total",
    countedOnce:
      "A child at two centers counts at each, and once in a total. A dash means that there is nothing to count yet.",
    change: {
      title: "What may still change",
      nothing:
        "The period is closed and all its records are in. Only a correction would change these figures.",
      running: "Classes are still going on, so the figures move from day to day.",
      behind_one: "{{count}} center has recent class days whose attendance is not in yet.",
      behind_other: "{{count}} centers have recent class days whose attendance is not in yet.",
      markable: "Tutors may enter attendance for the period until {{date}}.",
      batches_one: "{{count}} batch may have attendance that is still on a tutor's phone.",
      batches_other: "{{count}} batches may have attendance that is still on a tutor's phone.",
      results_one: "{{count}} child in a finished batch has no result yet, and counts as not completed.",
      results_other: "{{count}} children in finished batches have no result yet, and count as not completed.",
    },
    method: {
      title: "How this is counted",
      source:
        "Tutors record each child's attendance and result on their phones. Every figure is counted from those records.",
      children:
        "Each child with an enrolment, counted once however many batches they joined. A child of another gender is among the children, and not the girls or boys.",
      enrolled:
        "Places taken in batches that ran in the period, by its last day. They include children who later dropped out.",
      attendance:
        "Times present, out of times present or absent, in the period. Excused days and days with no record are left out.",
      completion:
        "Enrolments completed by the period's last day, out of those that had not dropped out. It reads low while batches are still running.",
      finished: "Completion, in only those batches that ended in the period.",
      totals:
        "Districts and totals are worked out from the counts, never by averaging percentages. Closed centers, and children whose details were deleted on request, stay in the counts.",
    },
    footer: "Counted on {{date}}. This report names no child.",
  },
  register: {
    title: "Attendance register",
    holdsNames:
      "The register holds children's names. Share it only with someone who needs it, such as an auditor.",
    help: "A spreadsheet of children by days: P for present, A for absent, E for excused, with totals. It needs a connection.",
    share: "Share the register (CSV)",
    tooLong: "Choose two years or less.",
    noLogs: "No session was logged on these days.",
    logs: "Session logs",
  },
};
