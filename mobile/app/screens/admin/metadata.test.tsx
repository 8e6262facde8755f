import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { choose, engine, goTo, openApp, pickDate, server, setOnline, syncNow, tap, type } from "@/test/app";

const onServer = async (table, fields) => {
  await syncNow();
  const rows = await server.admin.synced(table);
  expect(rows).toContainEqual(expect.objectContaining(fields));
};

test("a school and its center are made offline, and reach the server", async () => {
  await openApp(server.admin, "AdminMetadata");
  await setOnline(false);
  await tap(/Schools/);
  await screen.findByText("No schools yet");
  await goTo("AdminMetadataForm", { table: "schools" });
  await type("Name", "  GPS   Rampur ");
  await tap("Save");
  expect(await screen.findAllByText("This is required.")).toHaveLength(2);
  await type("District", "Sitapur");
  await type("State", "Uttar Pradesh");
  await type("UDISE code (optional)", "abc");
  await tap("Save");
  await screen.findByText("A UDISE code has 11 digits.");
  await type("UDISE code (optional)", "०९२४0100101");
  await tap("Save");
  await screen.findByText("Sitapur · Uttar Pradesh · 09240100101");

  await goTo("AdminMetadataForm", { table: "centers" });
  await type("Name", "Rampur hub");
  await type("District", "Sitapur");
  await choose("Held at a school \\(optional\\)", "GPS Rampur, Sitapur");
  await tap("Save");
  await waitFor(() => expect(engine().status.pending).toBe(2));

  await setOnline(true);
  await onServer("schools", { name: "GPS Rampur", udiseCode: "09240100101", archived: false });
  await onServer("centers", { name: "Rampur hub", schoolId: server.admin.rows("schools")[0].id });
});

test("an archived school leaves the pickers, stays on its center, and can be restored", async () => {
  const school = await server.admin.save("schools", { name: "Old school", district: "Hardoi", state: "UP" });
  const center = await server.admin.save("centers", {
    name: "Old hub",
    district: "Hardoi",
    schoolId: school.id,
  });
  await openApp(server.admin, "AdminMetadataList", { table: "schools" });
  await tap(/Old school/);
  await tap("Archive");
  await tap("Archive it");
  await onServer("schools", { id: school.id, archived: true });
  await screen.findByRole("radio", { name: "Archived" });
  expect(screen.queryByText("Old school")).toBeNull();

  await goTo("AdminMetadataForm", { table: "centers", id: center.id });
  await screen.findByRole("button", { name: /: Old school, Hardoi/ });
  await tap("Back");
  await goTo("AdminMetadataForm", { table: "centers" });
  await tap(/^Held at a school/);
  await screen.findByRole("radio", { name: /None/ });
  expect(screen.queryByRole("radio", { name: /Old school/ })).toBeNull();
  await tap(/None/, "radio");
  await tap("Back");

  await tap("Archived", "radio");
  await tap(/Old school/);
  await tap("Restore");
  await onServer("schools", { id: school.id, archived: false });
});

test("a director edits program metadata, and is offered no places", async () => {
  await openApp(await server.admin.invite("director"), "AdminMetadata");
  await screen.findByRole("button", { name: /Cohorts/ });
  expect(screen.queryByRole("button", { name: /Schools|Centers/ })).toBeNull();

  await tap(/Levels/);
  await tap(/Paragraph/);
  expect(await screen.findByRole("button", { name: "Subject: Literacy" })).toBeDisabled();
  await type("Order", "१००");
  await tap("Save");
  await screen.findByText("Enter a whole number from 0 to 99.");
  await type("Order", "९");
  await type("Name in Hindi (optional)", "");
  await tap("Save");
  await onServer("levels", { label_en: "Paragraph", label_hi: "", order: 9, subject: "literacy" });

  await goTo("AdminMetadataForm", { table: "cohorts" });
  await choose("Program", "Skills program");
  await type("Name", "Winter");
  await pickDate("Start date", "2026-11-01");
  await pickDate("End date", "2026-10-31");
  await tap("Save");
  await screen.findByText("The end cannot be before the start.");
  await pickDate("End date", "2027-02-28");
  await tap("Save");
  await onServer("cohorts", { name: "Winter", startDate: "2026-11-01", endDate: "2027-02-28" });

  await goTo("AdminMetadataForm", { table: "activities" });
  await type("Name in English", "Drawing");
  await tap("Save");
  await onServer("activities", { label_en: "Drawing", archived: false });
});

test("a program is added, and archiving switches it off", async () => {
  await openApp(server.admin, "AdminMetadataList", { table: "programs" });
  await tap("Add program");
  await choose("Kind of program", "Skills");
  await type("Name in English", "Healthcare");
  await tap("Save");
  await onServer("programs", { name_en: "Healthcare", code: "skills", active: true });
  await tap(/Healthcare/);
  await tap("Archive");
  await tap("Archive it");
  await onServer("programs", { name_en: "Healthcare", active: false });
});

test("a second school of one name is questioned, and then told apart in a picker", async () => {
  const fields = { district: "Gonda", state: "UP" };
  await server.admin.save("schools", { name: "GPS Itiyathok", ...fields, udiseCode: "09530000001" });
  await openApp(server.admin, "AdminMetadataForm", { table: "schools" });
  await type("Name", "gps itiyathok");
  await type("District", "Gonda");
  await type("State", "UP");
  await type("UDISE code (optional)", "09530000002");
  await tap("Save");
  await screen.findByText(/^GPS Itiyathok, Gonda is already listed/);
  await tap("Save anyway");
  await onServer("schools", { udiseCode: "09530000002" });
  await goTo("AdminMetadataForm", { table: "centers" });
  await tap(/^Held at a school/);
  await screen.findByRole("radio", { name: "GPS Itiyathok, Gonda · 09530000001" });
  await screen.findByRole("radio", { name: "gps itiyathok, Gonda · 09530000002" });
});

test("a level added at a taken order says that later ones move up, and they do", async () => {
  await openApp(server.admin, "AdminMetadataForm", { table: "levels" });
  await choose("Subject", "Numeracy");
  await type("Order", "4");
  await type("Name in English", "Addition");
  await tap("Save");
  await screen.findByText(/^Subtraction and the levels straight after it move up/);
  await tap("Move them up");
  await onServer("levels", { label_en: "Addition", order: 4 });
  await onServer("levels", { label_en: "Division", order: 6 });
});

test("an edit keeps what another admin changed while the form was open", async () => {
  const school = await server.admin.save("schools", {
    name: "GPS Tambaur",
    district: "Sitapur",
    state: "UP",
  });
  await openApp(server.admin, "AdminMetadataForm", { table: "schools", id: school.id });
  await type("State", "Uttar Pradesh");
  await server.admin.save("schools", { id: school.id, district: "Hardoi" });
  await tap("Save");
  await onServer("schools", { id: school.id, district: "Hardoi", state: "Uttar Pradesh" });
});

test("among 500 schools, a picker finds one however its name is spelt", async () => {
  const names = [...Array.from({ length: 499 }, (_, number) => `School ${number}`), "ज़ैदपुर चाँदपुर"];
  await server.admin.saveAll(
    "schools",
    names.map((name) => ({ name, district: "Barabanki", state: "UP" })),
  );
  await openApp(server.admin, "AdminMetadataForm", { table: "centers" });
  await tap(/^Held at a school/);
  fireEvent.changeText(await screen.findByPlaceholderText("Search"), " जैदपुर  चांद");
  await tap(/चाँदपुर/, "radio");
  await screen.findByRole("button", { name: /^Held at a school.*चाँदपुर, Barabanki$/ });
});
