// What a director asks on Monday, each answered on the demo within three taps of Home.
import { addDays, dayAt, rangeOfPeriod, totalOf } from "@field/core";
import { CAST, STORIES } from "../server/src/demo/cast";
import { IST } from "../server/test/district";
import { expect, test } from "./harness";
import { downloadCsv, findCenter, openEngagement, part, shareCsv } from "./harness/engagement";

test.use({ demo: true });

const { sliding, notMarking, notSynced, statusesOpen, home } = STORIES;
const DIRECTOR = "director@example.org";
const callTo = (phone, center) => part(phone, "engagement-calls").getByRole("button", { name: center });

async function entriesFor(server, email, range?) {
  const staff = await server.as(email);
  const programId = (await staff.synced("programs")).find(({ code }) => code === "skills").id;
  return staff.get("/engagement", { programId, ...range });
}

test("which centers need a call this week, and why: one tap and no scrolling", async ({ phone }) => {
  await openEngagement(phone, DIRECTOR);
  await expect(phone.text("4 centers need a call")).toBeVisible();
  for (const [center, why] of [
    [notSynced.center, `${notSynced.tutor}'s phone last synced`],
    [notMarking.center, "Attendance not marked"],
    [sliding.center, "Attendance down"],
    [statusesOpen.center, "statuses still open"],
  ]) {
    await expect(callTo(phone, center)).toContainText(why);
    await expect(callTo(phone, center)).toBeInViewport({ ratio: 1 });
  }
  await phone.expectAccessible();

  await phone.tap("Show the weekly trend");
  await expect(phone.control(/^Weekly attendance: (\d+ \w+ [\d.]+%(, )?){12}/, "img")).toBeInViewport({
    ratio: 0.9,
  });
});

test("can I believe this figure, and whose data is missing", async ({ phone }) => {
  await openEngagement(phone, DIRECTOR);
  await expect(part(phone, "engagement-summary")).toContainText(/[\d,]+ of [\d,]+ marks/);
  await phone.tap(/^10 of 12 centers up to date Last updated just now/);
  const rows = phone.page.getByRole("dialog").getByRole("button", { name: /unknown|not marked/ });
  await expect(rows).toContainText([
    new RegExp(`${notSynced.center}.*${notSynced.tutor}'s phone last synced .*: \\d\\sclass days unknown`),
    new RegExp(`${notMarking.center}.*Attendance not marked`),
  ]);
  await phone.expectAccessible();
});

test("what do I tell the funder for the quarter, and will it read the same next month", async ({
  phone,
  server,
}) => {
  const quarter = rangeOfPeriod("last_quarter", dayAt(server.now(), IST));
  const total = totalOf(await entriesFor(server, DIRECTOR, quarter));
  const month = (day) => new Date(day).toLocaleString("en-US", { month: "short", timeZone: "UTC" });

  await openEngagement(phone, DIRECTOR);
  await phone.tap(`${month(quarter.from)}–${month(quarter.to)}`, "radio");
  await expect(phone.control(`Average attendance: ${total.avgAttendancePct}%`, "img").first()).toBeVisible();
  await phone.tap("Share report");
  const isMarkable = dayAt(server.now(), IST) <= addDays(quarter.to, 7);
  await expect(phone.page.getByRole("dialog")).toContainText(
    isMarkable ? "Tutors can mark it until" : /will read the same next month|may still move/,
  );
  await phone.expectAccessible();

  const { rows, text } = await downloadCsv(phone, "By center");
  expect(rows).toHaveLength(13);
  expect(rows.at(-1)).toMatchObject({
    Center: "Total",
    Enrolled: `${total.enrolled}`,
    "Attendance %": `${total.avgAttendancePct}`,
  });
  expect(text).not.toContain(sliding.absentees[0]);

  await phone.tap("How this is counted");
  await expect(phone.page.getByRole("dialog")).toContainText("later results do not change a past report");
  await phone.expectAccessible();
});

test("is it the whole center or one batch, and is it worse than before", async ({ phone }) => {
  await openEngagement(phone, DIRECTOR);
  await callTo(phone, sliding.center).click();
  await expect(part(phone, "engagement-working")).toContainText(
    /% in the last 4 weeks, [\d.]+% in the 4 before/,
  );
  await expect(part(phone, "batch-card").first()).toContainText(
    new RegExp(`Attendance down .*${sliding.class}`),
  );
  await expect(part(phone, "batch-card", "Attendance down")).toHaveCount(1);
  await phone.expectAccessible();

  await phone.tap("Trends", "radio");
  await expect(phone.control(new RegExp(`^${sliding.center}: .*%.*\\. Program: .*%`), "img")).toBeVisible();
  await phone.expectAccessible();
});

test("which students are slipping away", async ({ phone }) => {
  await openEngagement(phone, DIRECTOR);
  await callTo(phone, sliding.center).click();
  await part(phone, "batch-card").first().click();
  for (const name of sliding.absentees)
    await expect(part(phone, "slipping-row", name)).toContainText(/Absent \d+ in a row/);
  await expect(phone.control(/^Last 14 days: .*Marked/, "img")).toBeVisible();
  await expect(phone.control("Mark attendance")).toBeHidden();
  await phone.expectAccessible();
});

for (const [role, notice] of [
  ["coordinator", "Your centers only"],
  ["tutor", "Your batches only"],
]) {
  test(`a ${role} sees only their reach, and is told so`, async ({ phone, server }) => {
    const own = await entriesFor(server, CAST[role].email);
    expect(own.length).toBeLessThan(12);
    await openEngagement(phone, CAST[role].email);
    await expect(phone.text(`All time · ${notice}`)).toBeVisible();
    const { rows } = await shareCsv(phone, "By center");
    expect(rows.map((row) => row.Center).sort()).toEqual([...own.map(({ name }) => name), "Total"].sort());
    expect(rows[0].Covers).toBe(notice);
    await expect(await findCenter(phone, notMarking.center)).toHaveCount(0);
    await expect(await findCenter(phone, home.center)).toHaveCount(1);
  });
}

test("offline after one refresh, the program and every center open, and the CSV is shared", async ({
  phone,
  page,
  server,
}) => {
  const centers = await entriesFor(server, DIRECTOR);
  await openEngagement(phone, DIRECTOR);
  await expect(part(phone, "engagement-summary")).toBeVisible();
  await phone.cutApi();
  await page.clock.setSystemTime(Date.now() + 3.1 * 86_400_000);
  await page.reload();
  await phone.tap(/^Engagement/);
  await expect(phone.text("Could not refresh. These figures were last updated 3 days ago.")).toBeVisible();

  const { rows } = await shareCsv(phone, "By batch");
  expect(rows).toHaveLength(centers.flatMap(({ batches }) => batches).length + 1);
  for (const { name, present } of centers) {
    await (await findCenter(phone, name)).click();
    await expect(part(phone, "engagement-working")).toContainText(
      `${present.toLocaleString("en-IN")} present of`,
    );
    await expect(part(phone, "batch-card").first()).toBeVisible();
    await phone.tap("Back");
  }

  await phone.tap("Last week", "radio");
  await expect(phone.text("Not loaded on this phone")).toBeVisible();
  await expect(part(phone, "engagement-summary")).toBeHidden();
  await phone.tap("Show the last figures loaded: All time");
  await expect(part(phone, "engagement-summary")).toBeVisible();
});
