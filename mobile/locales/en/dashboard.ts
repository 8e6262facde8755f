export const dashboard = {
  allPrograms: "All programs",
  allSchools: "All schools",
  yourReach: "Only your own schools and centers are counted.",
  notRefreshed: "These are the figures saved on this phone. {{cause}}",
  counts: { schools: "Schools", cohorts: "Cohorts", students: "Students", activeTutors: "Active tutors" },
  attendance: {
    title: "Attendance",
    basis: "{{present}} present of {{marks}}",
    excused: "{{excused}} excused, not counted",
    none: "Nobody was marked present or absent in this period.",
    by: { week: "Attendance by week", month: "Attendance by month", year: "Attendance by year" },
  },
  progression: {
    title: "Progression",
    up_one: "{{students}} student moved up a level",
    up_other: "{{students}} students moved up a level",
    down_one: "{{students}} student moved down",
    down_other: "{{students}} students moved down",
    by: {
      week: "Students who moved up, by week",
      month: "Students who moved up, by month",
      year: "Students who moved up, by year",
    },
  },
  howCounted:
    "Schools, students and tutors are counted as of today, whatever the period. Students include those who have left or whose data was deleted. Work that a phone has not sent yet is not counted.",
};
