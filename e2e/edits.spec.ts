import { attendancePct, completionPct, countMarks, shortId } from "@field/core";
import { createDistrict, createRunningBatch, expect, test } from "./harness";
import { openEngagement, part } from "./harness/engagement";
import type { Phone } from "./harness/phone";
import { saveRoll, toggle } from "./harness/roll";

async function openBatch(phone: Phone, name: string | RegExp = /Rampur/) {
  await phone.home();
  await phone.tab("Skills");
  await phone.tap(name);
}

/** From the batch's screen. */
async function markRoll(phone: Phone, date: string, absent: string[] = []) {
  await phone.tap("Mark attendance");
  await phone.field("Date").fill(date);
  await phone.tap("All present");
  for (const name of absent) await toggle(phone, name, "Absent").click();
  await saveRoll(phone);
  await phone.tap("Back");
}

async function editStudent(phone: Phone, name: RegExp) {
  await openBatch(phone);
  await phone.tap(name);
  await phone.tap("Progress report");
  await phone.tap(/^Edit/);
}

async function save(phone: Phone) {
  await phone.tap("Save");
  await expect(phone.control("Save")).toBeHidden();
}

test("colleagues' edits both stand, replaced marks are named, and rolls survive a handover", async ({
  server,
  phone: tutors,
  newPhone,
}) => {
  const { tutor, coordinator, batch, day } = await createRunningBatch(server.admin, 3);
  const coordinators = await newPhone();
  await tutors.signIn(tutor);
  await coordinators.signIn(coordinator);

  await test.step("each edits other fields of one student", async () => {
    await tutors.goOffline();
    await editStudent(tutors, /Child 1/);
    await editStudent(coordinators, /Child 1/);
    await coordinators.field("Guardian's name").fill("Sunita Devi");
    await coordinators.tap("Dropped", "radio");
    await save(coordinators);
    await coordinators.sync();
    await tutors.field("Grade").fill("6");
    await save(tutors);
    await tutors.goOnline();
    for (const phone of [tutors, coordinators]) {
      await phone.sync();
      await editStudent(phone, /Child 1/);
      await expect(phone.field("Grade")).toHaveValue("6");
      await expect(phone.field("Guardian's name")).toHaveValue("Sunita Devi");
      await expect(phone.control("Dropped", "radio")).toBeChecked();
    }
  });

  for (const [order, date, absent, first] of [
    ["the earlier roll syncs first", day(-1), "Child 2", tutors],
    ["the later roll syncs first", day(-2), "Child 3", coordinators],
  ] as const) {
    await test.step(order, async () => {
      for (const phone of [tutors, coordinators]) {
        await phone.goOffline();
        await openBatch(phone);
        await markRoll(phone, date, phone === tutors ? [] : [absent]);
      }
      for (const phone of [first, first === tutors ? coordinators : tutors]) {
        await phone.goOnline();
        await phone.sync();
      }
      for (const phone of [tutors, coordinators]) await phone.sync();
      await expect(coordinators.control("See changes")).toBeHidden();
      await expect(tutors.text("1 of your changes was not kept.")).toBeVisible();
      await tutors.tap("See changes");
      await expect(tutors.text(`${absent}: yours Present, now Absent by Test coordinator`)).toBeVisible();
      await expect(tutors.text(/^Child 1/)).toBeHidden();
      await tutors.home();
      await expect(tutors.control("See changes")).toBeHidden();
    });
  }

  await test.step("rolls taken offline before a handover arrive", async () => {
    await tutors.goOffline();
    await openBatch(tutors);
    for (const date of [day(-3), day(-4)]) await markRoll(tutors, date);
    await openBatch(coordinators);
    await coordinators.tap("Edit batch");
    await coordinators.tap("Test tutor", "checkbox");
    await save(coordinators);
    await coordinators.sync();
    await tutors.goOnline();
    await tutors.sync();
    await expect(tutors.control("See changes")).toBeHidden();
    expect(await tutor.synced("batches")).toEqual([]);
    const marks = (await coordinator.synced("attendance")).filter(({ batchId }) => batchId === batch.id);
    expect(countMarks(marks)).toEqual({ present: 10, absent: 2, excused: 0 });
  });
});

test("after each mistake is taken back, every phone's figures equal a count of the raw rows", async ({
  server,
  phone: tutors,
  newPhone,
}) => {
  const district = await createDistrict(server.admin, ["Rampur", "Biswan"]);
  const { tutor, coordinator, centers, day } = district;
  const morning = await district.addBatch({ name: "Morning" });
  const evening = await district.addBatch({ name: "Evening" });
  const spare = await district.addBatch({ name: "Spare" });
  const [aarti, twin, wrong, imran] = await district.addStudents([
    "Aarti Devi",
    "आरती देवी",
    "Wrong Child",
    "Imran Ali",
  ]);
  await district.enrol(morning, [aarti, twin, wrong]);
  await district.enrol(evening, [imran], { completion: "completed" });
  await district.enrol(spare, [imran]);
  const mark = (batch, student, offset, status) => ({
    batchId: batch.id,
    studentId: student.id,
    date: day(offset),
    status,
  });
  await tutor.saveAll("attendance", [
    mark(morning, aarti, -3, "present"),
    mark(morning, twin, -4, "absent"),
    mark(morning, twin, -5, "present"),
    mark(morning, wrong, -3, "absent"),
    mark(evening, imran, -3, "present"),
  ]);
  const [coordinators, directors] = [await newPhone(), await newPhone()];
  await tutors.signIn(tutor);
  await coordinators.signIn(coordinator);
  await openEngagement(directors, await server.admin.invite("director"));

  /** `totals` keeps the count honest: the raw rows themselves must be as the step left them. */
  async function expectFigures(totals: { enrolments: number; attendance: number }, first: Phone) {
    await first.sync();
    await (first === tutors ? coordinators : tutors).sync();
    const { batches, enrolments, attendance } = (await coordinator.get("/sync/pull")).changes;
    expect({ enrolments: enrolments.length, attendance: attendance.length }).toEqual(totals);
    const countOf = (among) => {
      const inBatches = ({ batchId }) => among.some(({ id }) => id === batchId);
      const rows = enrolments.filter(inBatches);
      const having = (status) => rows.filter(({ completion }) => completion === status).length;
      return {
        enrolled: rows.length,
        completed: having("completed"),
        dropped: having("dropped"),
        ...countMarks(attendance.filter(inBatches)),
      };
    };
    const figure = (text) => new RegExp(`(^|[^\\d.])${text}([^\\d.]|$)`);

    await directors.tap("Refresh");
    for (const phone of [tutors, coordinators]) {
      // Counted on the phone, from the rows that it holds.
      await openBatch(phone, /Morning/);
      const { enrolled, completed, dropped } = countOf([morning]);
      await expect(
        phone.text(`${enrolled} enrolled, ${completed} completed, ${dropped} dropped`),
      ).toBeVisible();
      await phone.tap(/Aarti Devi/);
      await phone.tap("Progress report");
      const own = attendancePct(countMarks(attendance.filter(({ studentId }) => studentId === aarti.id)));
      await expect(phone.control(new RegExp(`: ${own}%$`), "img")).toBeVisible();
      await phone.home();
      await phone.tap(/^Engagement/);
    }
    for (const phone of [tutors, coordinators, directors]) {
      for (const center of centers) {
        const counts = countOf(batches.filter(({ centerId }) => centerId === center.id));
        if (counts.enrolled === 0) continue;
        for (const text of [counts.enrolled, `${attendancePct(counts)}%`, `${completionPct(counts)}%`])
          await expect(part(phone, "center-card", center.name)).toContainText(figure(text), {
            useInnerText: true,
          });
      }
    }
  }

  await test.step("offline, the tutor takes back a roll that was sent under the wrong day", async () => {
    await openBatch(tutors, /Morning/);
    await markRoll(tutors, day(-1), ["Aarti Devi"]);
    await expectFigures({ enrolments: 5, attendance: 8 }, tutors);
    await tutors.goOffline();
    await openBatch(tutors, /Morning/);
    await tutors.tap("Mark attendance");
    await tutors.tap("Previous day");
    await tutors.tap("Take back");
    await tutors.tap("Take back the roll");
    await expect(tutors.text("3 left")).toBeVisible();
    await tutors.goOnline();
    await expectFigures({ enrolments: 5, attendance: 5 }, tutors);
  });

  await test.step("the coordinator removes an enrolment that has marks", async () => {
    await openBatch(coordinators, /Morning/);
    await coordinators.tap(/Wrong Child/);
    await coordinators.tap("Delete this enrolment");
    await expect(coordinators.text(/attendance of theirs in this batch leaves every figure/)).toBeVisible();
    await coordinators.tap("Remove");
    await expect(coordinators.text("Enrolment deleted")).toBeVisible();
    await expectFigures({ enrolments: 4, attendance: 4 }, coordinators);
  });

  await test.step("she removes one batch, and moves another", async () => {
    await openBatch(coordinators, /Spare/);
    await coordinators.tap("Edit batch");
    await coordinators.tap("Remove this batch");
    await coordinators.tap("Remove");
    await expect(coordinators.text("Batch removed")).toBeVisible();
    await openBatch(coordinators, /Evening/);
    await coordinators.tap("Edit batch");
    await coordinators.choose("Center", "Biswan");
    await save(coordinators);
    await expectFigures({ enrolments: 3, attendance: 4 }, coordinators);
    expect(await tutor.synced("batches")).toContainEqual(
      expect.objectContaining({ id: evening.id, centerId: centers[1].id }),
    );
  });

  await test.step("she merges two records of one child", async () => {
    await openBatch(coordinators, /Morning/);
    await coordinators.tap(/Aarti Devi/);
    await coordinators.tap("Progress report");
    await coordinators.tap("Merge with another record");
    await coordinators.tap(new RegExp(shortId(twin.id)));
    await coordinators.tap("Merge");
    await coordinators.tap("Merge for good");
    await expect(coordinators.control("Merge with another record")).toBeVisible();
    await expectFigures({ enrolments: 2, attendance: 4 }, coordinators);
  });
});
