// What a director asks on Monday, each answered on the demo within three taps of Home.
import { addDays, DAY_MS, dayAt, rangeOfPeriod, totalOf } from "@field/core";
import { CAST, STORIES } from "../server/src/demo/cast";
import { IST } from "../server/test/district";
import { expect, test } from "./harness";
import { choosePeriod, downloadCsv, findCenter, openEngagement, part, shareCsv } from "./harness/engagement";
import { wordsInView } from "./harness/layout";

test.use({ demo: true });

const { sliding, low, noTutor, notMarking, notSynced, statusesOpen, home, slipping } = STORIES;
const DIRECTOR = "director@example.org";
const callTo = (phone, center) => part(phone, "call-row", center).last();

async function entriesFor(server, email, range?) {
  const staff = await server.as(email);
  const programId = (await staff.synced("programs")).find(({ code }) => code === "skills").id;
  return staff.get("/engagement", { programId, ...range });
}

test("which centers need a call, whom do I ring, and is data missing: in at most 60 words", async ({
  phone,
  page,
}) => {
  await phone.signIn(DIRECTOR);
  await expect(part(phone, "home-summary")).toContainText("6 centers need a call");
  for (const language of ["हिन्दी", "English"]) {
    await phone.home();
    await phone.tap(language);
    await phone.tap(/^(Engagement|भागीदारी)$/);
    for (const { center } of [noTutor, low, sliding, notMarking])
      await expect(callTo(phone, center).getByRole("button", { name: /^Call |कॉल करें$/ })).toBeInViewport({
        ratio: 1,
      });
    const words = await page.evaluate(wordsInView);
    expect(words).toContain(sliding.center);
    expect(words.length, words.join(" ")).toBeLessThanOrEqual(60);
  }
  await phone.expectAccessible();

  await phone.tap("2 more");
  await expect(page.getByRole("dialog").getByTestId("call-row")).toContainText([
    `${noTutor.center}No tutor · Alok Srivastava`,
    `${low.center}Low attendance`,
    `${sliding.center}Attendance falling`,
    `${notMarking.center}Not marked · ${notMarking.tutor}`,
    `${notSynced.center}Phone not synced · ${notSynced.tutor}`,
    `${statusesOpen.center}Batch not closed`,
  ]);
  await phone.tap("Close");

  await phone.tap("10 of 12 up to date");
  await expect(page.getByRole("dialog").getByTestId("call-row")).toContainText([
    new RegExp(`${notMarking.center}Attendance not marked`),
    new RegExp(`${notSynced.center}${notSynced.tutor}'s phone last synced .* \\d\\sclasses may be on it`),
  ]);
  await phone.expectAccessible();
  await phone.tap("Close");

  await phone.tap("Show the weekly trend");
  await expect(phone.control(/^Weekly attendance: (\d+ \w+ [\d.]+%(, )?){12}/, "img")).toBeInViewport({
    ratio: 0.9,
  });

  await test.step("at a desk, every center fits in one table under its district's subtotal", async () => {
    await page.setViewportSize({ width: 1280, height: 800 });
    const rows = page.getByTestId(/^(center|district)-row$/);
    await expect(rows).toHaveCount(15);
    for (const row of await rows.all()) await expect(row).toBeInViewport({ ratio: 1 });
    const fromTheTop = async () => {
      const placed = await rows.evaluateAll((all) =>
        all.map((row) => [row.getBoundingClientRect().top, row.firstChild.textContent] as const),
      );
      return placed.sort((a, b) => a[0] - b[0]).map(([, name]) => name);
    };
    await phone.tap("Sort by Center");
    await expect
      .poll(async () => (await fromTheTop()).slice(0, 3))
      .toEqual(["Barabanki", "Dewa", notMarking.center]);
    await phone.tap("Sort by Center");
    await expect.poll(async () => (await fromTheTop()).slice(-2)).toEqual([notMarking.center, "Dewa"]);
  });
});

test("what do I tell the funder for the quarter, and will it read the same next month", async ({
  phone,
  server,
}) => {
  const quarter = rangeOfPeriod("last_quarter", dayAt(server.now(), IST));
  const total = totalOf(await entriesFor(server, DIRECTOR, quarter));
  const month = (day) => new Date(day).toLocaleString("en-US", { month: "short", timeZone: "UTC" });

  await openEngagement(phone, DIRECTOR);
  await choosePeriod(phone, `${month(quarter.from)}–${month(quarter.to)}`);
  await expect(phone.control(`Average attendance: ${total.avgAttendancePct}%`, "img").first()).toBeVisible();
  await phone.tap("Share report");
  const isMarkable = dayAt(server.now(), IST) <= addDays(quarter.to, 7);
  await expect(phone.page.getByRole("dialog")).toContainText(
    isMarkable ? "Tutors can mark it until" : /will read the same next month|may still move/,
  );
  await phone.expectAccessible();

  const { rows, text } = await downloadCsv(phone, "CSV by center");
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

test("is it the whole center or one batch, and which students", async ({ phone }) => {
  await openEngagement(phone, DIRECTOR);
  await callTo(phone, sliding.center).getByRole("button").first().click();
  await expect(part(phone, "engagement-details")).toContainText(/Last 4 weeks[\d.]+%/);
  await expect(part(phone, "batch-card").first()).toContainText(sliding.class);
  await expect(part(phone, "batch-card", /Low attendance|Attendance falling/)).toHaveCount(1);
  await phone.expectAccessible();

  await phone.tap("Trends", "radio");
  await expect(phone.control(new RegExp(`^${sliding.center}: .*%.*\\. Program: .*%`), "img")).toBeVisible();
  await phone.expectAccessible();

  await phone.tap("Batches", "radio");
  await part(phone, "batch-card").first().click();
  for (const name of sliding.absentees)
    await expect(part(phone, "slipping-row", name)).toContainText(/Absent \d+ in a row/);
  await expect(phone.control(/^Last 14 days: .*Marked/, "img")).toBeVisible();
  await expect(phone.control("Mark attendance")).toBeHidden();
  await phone.expectAccessible();
});

test("a coordinator rings a guardian from Home, follows up offline, and it is on next week's list", async ({
  phone,
  page,
  newPhone,
  server,
}) => {
  async function openCard(device) {
    await device.tap(/^\d+ students slipping/);
    const card = part(device, "slipping-card", slipping.student);
    await device.page.mouse.move(180, 500);
    await expect(async () => {
      await device.page.mouse.wheel(0, 300);
      await expect(card).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0] });
    return card;
  }
  await phone.signIn(CAST.coordinator.email);
  await expect(part(phone, "home-summary")).toBeVisible();
  await phone.goOffline();
  const card = await openCard(phone);
  await expect(card.getByRole("button", { name: /^Call Geeta/ })).toBeVisible();
  await card.getByRole("button", { name: /^Follow up/ }).click();
  await phone.field("Note (optional)").fill("Back after the wedding");
  await phone.tap("Called");
  await phone.home();
  await expect(phone.badge).toContainText("1 pending");
  await phone.goOnline();
  await expect(phone.badge).toContainText("0 pending");

  await server.skipAhead(7 * DAY_MS);
  await page.clock.setSystemTime(server.now());
  await page.reload();
  const office = await newPhone();
  await office.signIn(DIRECTOR);
  for (const device of [phone, office]) {
    await expect(await openCard(device)).toContainText(
      new RegExp(`Called.*${CAST.coordinator.name}Back after the wedding`),
    );
    await device.expectAccessible();
  }
});

for (const [role, notice] of [
  ["coordinator", "Your centers only"],
  ["tutor", "Your batches only"],
]) {
  test(`a ${role} sees only their reach, and is told so`, async ({ phone, server }) => {
    const own = await entriesFor(server, CAST[role].email);
    expect(own.length).toBeLessThan(12);
    await openEngagement(phone, CAST[role].email);
    await expect(phone.text(new RegExp(`^${notice}`))).toBeVisible();
    const { rows } = await shareCsv(phone, "CSV by center");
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
  await phone.tap("Engagement");
  await expect(phone.text(/^Could not refresh/)).toBeVisible();
  await expect(phone.text("Last updated 3 days ago")).toBeVisible();

  const { rows } = await shareCsv(phone, "CSV by batch");
  expect(rows).toHaveLength(centers.flatMap(({ batches }) => batches).length + 1);
  for (const { name, present } of centers) {
    await (await findCenter(phone, name)).click();
    await expect(part(phone, "engagement-details")).toContainText(
      `Present ${present.toLocaleString("en-IN")} of`,
    );
    await expect(part(phone, "batch-card").first()).toBeVisible();
    await phone.tap("Back");
  }

  await choosePeriod(phone, "Last week");
  await expect(phone.text("Not loaded on this phone")).toBeVisible();
  await expect(part(phone, "engagement-summary")).toBeHidden();
  await phone.tap("Show the last figures loaded: All time");
  await expect(part(phone, "engagement-summary")).toBeVisible();
});
