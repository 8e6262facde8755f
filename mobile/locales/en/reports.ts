export const reports = {
  funder: { title: "Funder's report" },
  register: { title: "Attendance register" },
};
