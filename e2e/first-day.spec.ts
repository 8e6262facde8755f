import { addDays, dayAt } from "@field/core";
import { ADMIN_EMAIL } from "../server/test/client";
import { IST } from "../server/test/district";
import { expect, test } from "./harness";
import { saveRoll, toggle } from "./harness/roll";

const SCHOOL = "GPS Khairabad";
const CENTER = "Rampur hub";
const emailOf = (name) => `${name.split(" ")[0].toLowerCase()}@example.org`;

async function fill(phone, fields) {
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
}

async function openMore(phone, row) {
  await phone.home();
  await phone.tab("More");
  await phone.tap(row);
}

async function addPlace(phone, kind, fields) {
  await openMore(phone, /^Schools, centers and programs/);
  await phone.tap(new RegExp(`^${kind}s`, "i"));
  await phone.tap(`Add ${kind}`);
  await fill(phone, fields);
  await phone.tap("Save");
  await expect(phone.control(new RegExp(`^${fields.Name}`))).toBeVisible();
}

async function invite(phone, name, role, places = {}) {
  await phone.tap("Invite user");
  await fill(phone, { Name: name, Email: emailOf(name) });
  await phone.tap(role, "radio");
  for (const [kind, place] of Object.entries(places)) await phone.choose(kind, `${place}, Sitapur`);
  await phone.tap("Invite");
  await expect(phone.control(new RegExp(`^${name}`))).toContainText("Invited");
}

/** From an open registration form to the end of its baseline. */
async function register(phone, name, dob, level?) {
  await fill(phone, { Name: name, "Date of birth": dob, Grade: "5", "Guardian's name": "Kamla Devi" });
  await phone.tap("Girl", "radio");
  await phone.tap("Consent confirmed", "checkbox");
  await phone.tap("Save");
  await expect(phone.control("Baseline", "heading")).toBeVisible();
  if (level) await phone.tap(level, "radio");
  await phone.tap(level ? "Save" : "Skip");
}

test("from an empty database, through the screens alone, to the director seeing a day's work", async ({
  newPhone,
}) => {
  test.slow();
  const today = dayAt(Date.now(), IST);
  const dob = addDays(today, -4000);
  const signedIn = async (email) => {
    const phone = await newPhone();
    await phone.signIn(email);
    return phone;
  };

  await test.step("the admin sets up a school and a center, and invites staff", async () => {
    const phone = await signedIn(ADMIN_EMAIL);
    await addPlace(phone, "school", { Name: SCHOOL, District: "Sitapur", State: "Uttar Pradesh" });
    await addPlace(phone, "center", { Name: CENTER, District: "Sitapur" });
    await openMore(phone, /^Users/);
    await invite(phone, "Chitra Rao", "Coordinator", { Schools: SCHOOL, Centers: CENTER });
    await invite(phone, "Tara Singh", "Tutor", { Schools: SCHOOL, Centers: CENTER });
    await invite(phone, "Vivek Pal", "Volunteer", { Schools: SCHOOL });
    await invite(phone, "Divya Nair", "Program director");
    await phone.expectAccessible();
    await phone.page.close();
  });

  await test.step("the coordinator forms a group and a batch", async () => {
    const phone = await signedIn(emailOf("Chitra"));
    await phone.tab("Literacy");
    for (const name of ["Asha Verma", "Meena Yadav"]) {
      await phone.tap("Register student");
      await register(phone, name, dob, "Letter");
    }
    await phone.tap("Groups", "radio");
    await phone.tap("New group");
    await phone.field("Name").fill("Sunflowers");
    await phone.tap("Letter", "radio");
    await phone.choose("Tutor", "Tara Singh");
    await phone.tap("Vivek Pal", "checkbox");
    await phone.tap("Save");
    await phone.tap("Suggest");
    await phone.tap(/^Asha Verma/, "checkbox");
    await phone.tap(/^Meena Yadav/, "checkbox");
    await phone.tap("Add 2 students");
    await expect(phone.control(/^Meena Yadav/)).toBeVisible();

    await phone.home();
    await phone.tab("Skills");
    await phone.tap("New class");
    await phone.field("Title").fill("Digital basics");
    await phone.tap("Save");
    await phone.tap("Add a batch to Digital basics");
    await phone.field("End date").fill(addDays(today, 60));
    await phone.tap("Sun", "checkbox");
    await phone.tap("Tara Singh", "checkbox");
    await phone.tap("Save");
    await phone.tap("Enrol students");
    await phone.tap(/^Asha Verma/, "checkbox");
    await phone.tap("Enrol 1 student");
    await expect(phone.text("1 enrolled, 0 completed, 0 dropped")).toBeVisible();
    await phone.sync();
    await phone.page.close();
  });

  const [tutor, volunteer] = [await signedIn(emailOf("Tara")), await signedIn(emailOf("Vivek"))];

  await test.step("offline, the tutor enrols a new student, marks the batch and records a step up", async () => {
    await tutor.goOffline();
    await tutor.tab("Skills");
    await tutor.tap(new RegExp(CENTER));
    await tutor.tap("Enrol students");
    await tutor.tap("Register a new student");
    await register(tutor, "Zoya Khan", dob);
    await tutor.home();
    await tutor.tap(/Digital basics/);
    await tutor.tap("All present");
    await saveRoll(tutor);

    await tutor.home();
    await tutor.tab("Literacy");
    await tutor.tap(/^Meena Yadav/);
    await tutor.tap("Record level assessment");
    await tutor.tap("Word", "radio");
    await tutor.tap("Save");
    await expect(tutor.page.getByTestId("timeline-literacy")).toContainText("Progressed");
    await tutor.home();
    await expect(tutor.badge).toContainText("5 pending");
  });

  await test.step("offline, the volunteer marks the group and logs the session", async () => {
    await volunteer.goOffline();
    await volunteer.tap(/Sunflowers/);
    await volunteer.tap("All present");
    await toggle(volunteer, "Asha Verma", "Absent").click();
    await saveRoll(volunteer);
    await volunteer.tap("Log a session");
    await volunteer.field("Duration in minutes").fill("45");
    await volunteer.tap("Storytelling", "checkbox");
    await volunteer.tap("Save");
    await expect(volunteer.field("Duration in minutes")).toBeHidden();
    await volunteer.home();
    await expect(volunteer.badge).toContainText("3 pending");
  });

  await test.step("the director sees that work once the phones have reconnected", async () => {
    const phone = await signedIn(emailOf("Divya"));
    await openMore(phone, /^Dashboard/);
    await expect(phone.control("Students: 2", "group")).toBeVisible();
    await expect(phone.control("Attendance: no figure", "img")).toBeVisible();

    for (const field of [tutor, volunteer]) {
      await field.goOnline();
      await expect(field.badge).toContainText("0 pending");
    }

    await phone.tap("Refresh");
    for (const count of ["Schools: 1", "Students: 3", "Active tutors: 1"])
      await expect(phone.control(count, "group")).toBeVisible();
    await expect(phone.control("Attendance: 75%", "img")).toBeVisible();
    await expect(phone.text("1 student moved up a level")).toBeVisible();

    await openMore(phone, /^Engagement/);
    await expect(phone.page.getByTestId("center-card")).toContainText(new RegExp(CENTER));
    await expect(phone.page.getByTestId("center-card")).toContainText("100%");

    await phone.home();
    await phone.tab("Literacy");
    await phone.tap("Groups", "radio");
    await phone.choose("School", new RegExp(SCHOOL));
    await phone.tap(/Sunflowers/);
    await phone.tap("Sessions", "radio");
    await expect(phone.text(/45 minutes/)).toBeVisible();
    await expect(phone.text(/Storytelling/)).toBeVisible();
  });
});
