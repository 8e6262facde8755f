import { CENTER_NAMES, EXPECTED, writeWorkedExample } from "../server/test/worked-example";
import { createDistrict, createRunningBatch, expect, test } from "./harness";
import { chooseDates, choosePeriod, findCenter, openEngagement, part, shareCsv } from "./harness/engagement";

const percent = (value) => (value === null ? "—" : `${value}%`);
const picture = (within, name, text) => within.getByRole("img", { name: `${name}: ${text}`, exact: true });
const spoken = (value) => (value === null ? "no figure" : `${value}%`);
const ring = (within, value) => picture(within, "Average attendance", spoken(value));

async function expectFigures(within, [enrolled, attendance, completion]) {
  await expect(picture(within, "Enrolled", enrolled)).toBeVisible();
  await expect(ring(within, attendance)).toBeVisible();
  await expect(picture(within, "Completion", spoken(completion))).toBeVisible();
}

test("Completion %", async ({ phone, server }) => {
  const { coordinator, enrolments } = await createRunningBatch(server.admin, 4);
  for (const [at, completion] of ["completed", "completed", "dropped"].entries())
    await coordinator.edit("enrolments", enrolments[at], { completion });
  await openEngagement(phone, coordinator);
  await expect(part(phone, "engagement-summary")).toContainText("66.7%CompletionAll batches still running");
  await expectFigures(part(phone, "center-card"), [4, null, 66.7]);
});

test("the worked example reads the same on each screen and in the CSV", async ({ phone, server }) => {
  const district = await createDistrict(server.admin, CENTER_NAMES);
  await writeWorkedExample(district);
  await openEngagement(phone, district.coordinator);

  for (const { range, centers, program } of EXPECTED) {
    if (range.from) await chooseDates(phone, range as any);
    const summary = part(phone, "engagement-summary");
    await expect(ring(summary, program[1])).toBeVisible();
    await expect(summary).toContainText(
      new RegExp(`${program[0]}Enrolled.*${percent(program[2])}Completion`),
    );

    const cells = (figures) => figures.map((value) => `${value ?? "—"}`);
    const read = (row) => [row.Enrolled, row["Attendance %"], row["Completion %"]];
    const { rows } = await shareCsv(phone, "CSV by center");
    expect(Object.fromEntries(rows.map((row) => [row.Center, read(row)]))).toEqual(
      Object.fromEntries(
        Object.entries({ ...centers, Total: program }).map(([name, figures]) => [name, cells(figures)]),
      ),
    );
    const batchRows = (await shareCsv(phone, "CSV by batch")).rows;
    const total = batchRows.pop();
    expect(read(total)).toEqual(cells(program));
    for (const column of ["Enrolled", "Present", "Absent", "Completed"])
      expect(batchRows.reduce((sum, row) => sum + Number(row[column]), 0)).toBe(Number(total[column]));

    for (const [name, figures] of Object.entries<any>(centers)) {
      const card = await findCenter(phone, name);
      await expectFigures(card, figures);
      await card.click();
      await expectFigures(part(phone, "engagement-details"), figures);
      // Sitapur has one batch, so the batch's figures are the center's.
      if (name === "Sitapur") {
        await part(phone, "batch-card").click();
        await expect(phone.text("Lowest attendance first")).toBeVisible();
        await expectFigures(part(phone, "engagement-details"), figures);
        await phone.tap("Back");
      }
      await phone.tap("Back");
    }
    await phone.tap("Clear");
  }

  await choosePeriod(phone, "All time");
  await expect(await findCenter(phone, "Bahraich")).toContainText("Archived");
  await (await findCenter(phone, "Rampur")).click();
  await expect(part(phone, "engagement-details")).toContainText(
    "Present 8 of 15 times2 excused, not counted",
  );
});

test("500 centers are a virtualised list, whose batches load on demand", async ({ phone, page, server }) => {
  const district = await createDistrict(
    server.admin,
    Array.from({ length: 500 }, (_, at) => `Center ${at + 1}`),
  );
  await district.enrol(
    await district.addBatch({ centerId: district.centers[499].id }),
    await district.addStudents(2),
  );
  await openEngagement(phone, await server.admin.invite("director"));
  await expect(phone.text("0 of 1 up to date")).toBeVisible();
  await phone.tap("Name", "radio");
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(part(phone, "center-card", "Center 500")).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId("center-card").count()).toBeLessThan(40);

  await part(phone, "center-card", "Center 500").click();
  await expectFigures(part(phone, "batch-card"), [2, null, 0]);
  await phone.tap("Back");
  expect((await shareCsv(phone, "CSV by batch")).rows).toMatchObject([
    { Center: "Center 500", Enrolled: "2" },
    { Center: "Total" },
  ]);
});

test("a failed refresh keeps the figures, an unchanged one is a 304, and the period is remembered", async ({
  phone,
  page,
  server,
}) => {
  const { coordinator, students, markOf } = await createRunningBatch(server.admin, 2);
  await coordinator.save("attendance", markOf(students[0]));
  await openEngagement(phone, coordinator);
  await choosePeriod(phone, "Last 30 days");
  const summary = part(phone, "engagement-summary");
  await expect(phone.text(/^\d+ \w+.* – .* · Your centers only/)).toBeVisible();
  await expect(ring(summary, 100)).toBeVisible();

  const unchanged = page.waitForResponse(/\/engagement\?/);
  await phone.tap("Refresh");
  expect((await unchanged).status()).toBe(304);

  await coordinator.save("attendance", markOf(students[1], { status: "absent" }));
  await page.route(/\/engagement\?/, (route) =>
    route.fulfill({ status: 500, json: { error: "server_error" } }),
  );
  await page.reload();
  await phone.tap("Engagement");
  await expect(phone.control("Period: Last 30 days")).toBeVisible();
  await expect(phone.text(/^Could not refresh/)).toBeVisible();
  await expect(ring(summary, 100)).toBeVisible();

  await page.unroute(/\/engagement\?/);
  await phone.tap("Refresh");
  await expect(ring(summary, 50)).toBeVisible();
  await expect(phone.text(/^Could not refresh/)).toBeHidden();
});

test("the summary swipes to the weekly trend and back", async ({ phone, page, server }) => {
  const { coordinator, students, markOf } = await createRunningBatch(server.admin, 1);
  await coordinator.save("attendance", markOf(students[0]));
  await openEngagement(phone, coordinator);
  const figure = ring(part(phone, "engagement-summary"), 100);
  await expect(figure).toBeInViewport();
  const y = (await figure.boundingBox()).y + 40;
  const screen = await page.context().newCDPSession(page);
  async function swipe(...stops) {
    for (const [at, x] of stops.entries())
      await screen.send("Input.dispatchTouchEvent", {
        type: at ? "touchMove" : "touchStart",
        touchPoints: [{ x, y }],
      });
    await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  await swipe(310, 250, 150, 60);
  await expect(phone.control(/^Weekly attendance: .* 100%$/, "img")).toBeInViewport({ ratio: 1 });
  await swipe(60, 150, 250, 310);
  await expect(figure).toBeInViewport({ ratio: 1 });
});
