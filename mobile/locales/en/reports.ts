export const reports = { title: "Report" };
