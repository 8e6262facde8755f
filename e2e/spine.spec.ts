import { createRunningBatch, expect, test } from "./harness";
import { saveRoll, toggle } from "./harness/roll";

test("a roll and a completion made offline survive a reload, sync, and move the director's Engagement", async ({
  server,
  phone,
  newPhone,
}) => {
  const { tutor, students, markOf, day, programId } = await createRunningBatch(server.admin, 4);
  await tutor.saveAll(
    "attendance",
    students.map((student, at) => markOf(student, { date: day(-1), status: at < 2 ? "present" : "absent" })),
  );
  const director = await server.admin.invite("director");
  const figures = () => director.get("/engagement", { programId });
  const before = {
    enrolled: 4,
    present: 2,
    absent: 2,
    excused: 0,
    completed: 0,
    dropped: 0,
    avgAttendancePct: 50,
    completionPct: 0,
  };
  const office = await newPhone();
  const expectOnScreen = async (attendance, completion) => {
    const center = office.control(/Rampur/).last();
    await expect(center).toContainText(new RegExp(`(^|[^\\d.])${attendance}%`), { useInnerText: true });
    await expect(center).toContainText(new RegExp(`(^|[^\\d.])${completion}%`), { useInnerText: true });
  };
  await office.signIn(director);
  await office.tap("Engagement");
  await expectOnScreen(50, 0);

  await test.step("the tutor works offline, and the badge counts four marks and an enrolment", async () => {
    await phone.signIn(tutor);
    await phone.goOffline();
    await phone.tap(/Digital basics/);
    await phone.tap("All present");
    await toggle(phone, "Child 4", "Absent").click();
    await saveRoll(phone);
    await phone.home();
    await expect(phone.badge).toContainText("4 pending");
    await phone.tab("Skills");
    await phone.tap(/Rampur/);
    await phone.tap(/Child 1/);
    await phone.tap("Completed", "radio");
    await phone.tap("Save");
    await expect(phone.text("4 enrolled, 1 completed, 0 dropped")).toBeVisible();
    await phone.home();
    await expect(phone.badge).toContainText("5 pending");
  });

  await test.step("the work survives a reload while the API is unreachable", async () => {
    await phone.cutApi();
    await phone.page.context().setOffline(false);
    await phone.page.reload();
    await expect(phone.badge).toContainText("5 pending");
    await phone.tab("Skills");
    await phone.tap(/Rampur/);
    await expect(phone.control(/Child 1/)).toContainText("Completed");
    await phone.tap("Mark attendance");
    await expect(toggle(phone, "Child 3", "Present")).toBeChecked();
    await expect(toggle(phone, "Child 4", "Absent")).toBeChecked();
    await phone.home();
    expect(await figures()).toMatchObject([before]);
  });

  await test.step("on reconnect the badge reaches 0, and Engagement moves by exactly that work", async () => {
    await phone.goOnline();
    await expect(phone.badge).toContainText("0 pending");
    expect(await figures()).toMatchObject([
      { ...before, present: 5, absent: 3, completed: 1, avgAttendancePct: 62.5, completionPct: 25 },
    ]);
    await office.tap("Refresh");
    await expectOnScreen(62.5, 25);
  });

  await test.step("Engagement still shows with the API unreachable", async () => {
    await office.cutApi();
    await office.page.reload();
    await office.tap("Engagement");
    await expect(office.text(/^Offline/)).toBeVisible();
    await expectOnScreen(62.5, 25);
  });
});
