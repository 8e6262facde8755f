// The engagement view worked out the slow and obvious way, from raw rows, to hold the real one to.
import { addDays, comparedRanges, isoWeekday, mondayOf, trendMondays } from "@field/core";

const within = (day, { from, to }) => from <= day && day <= to;
const inBreak = ({ breaks }, day) => breaks.some((gap) => gap.droppedOn <= day && day < gap.returnedOn);
const ofBatches = (rows, batches) => rows.filter(({ batchId }) => batches.some(({ id }) => id === batchId));
const isArchived = (rows, batch) => rows.centers.find(({ id }) => id === batch.centerId).archived;

export const naivePercent = (part, whole) => (whole === 0 ? null : Math.round((part * 1000) / whole) / 10);
export const naiveAttendance = ({ present, absent }) => naivePercent(present, present + absent);
export const naiveCompletion = ({ enrolled, completed, dropped }) =>
  naivePercent(completed, enrolled - dropped);

export function naiveChange({ latest, previous }) {
  const [now, before] = [latest, previous].map(naiveAttendance);
  return now === null || before === null ? null : Number((now - before).toFixed(1));
}

/** The enrolments whose last three counted marks, in the last 45 days and since any return, are absences. */
export function naiveSlipping(rows, batches, today) {
  const watched = batches.filter((batch) => batch.endDate >= today && !isArchived(rows, batch));
  return ofBatches(rows.enrolments, watched).filter(({ batchId, studentId, completion, breaks }) => {
    const lastThree = rows.marks
      .filter((mark) => mark.batchId === batchId && mark.studentId === studentId && mark.status !== "excused")
      .filter(({ date }) => within(date, { from: addDays(today, -44), to: today }))
      .filter(({ date }) => breaks.every(({ returnedOn }) => returnedOn <= date))
      .sort((a, b) => a.date.localeCompare(b.date))
      .slice(-3);
    return (
      ["enrolled", "in_progress"].includes(completion) &&
      rows.students.find(({ id }) => id === studentId).status !== "deleted" &&
      lastThree.map(({ status }) => status).join() === "absent,absent,absent"
    );
  });
}

/** What some batches add up to in a period; null is all time. */
export function naiveCounts(rows, batches, period, today) {
  const range = period ?? { from: "0000", to: "9999" };
  const marks = ofBatches(rows.marks, batches);
  const marked = (status, days) =>
    marks.filter((mark) => mark.status === status && within(mark.date, days)).length;
  const side = (days) => ({ present: marked("present", days), absent: marked("absent", days) });
  const sides = ({ latest, previous }) => ({ latest: side(latest), previous: side(previous) });
  const weekly = (status) =>
    trendMondays(period, today).map(
      (monday) => marks.filter((mark) => mark.status === status && mondayOf(mark.date) === monday).length,
    );
  const joined = (some) =>
    ofBatches(rows.enrolments, some).filter(({ enrolledOn }) => enrolledOn <= range.to);
  const ended = (row, how) => row.completion === how && row.endedOn <= range.to;
  const roll = (enrolments) => ({
    enrolled: enrolments.length,
    completed: enrolments.filter((row) => ended(row, "completed")).length,
    dropped: enrolments.filter((row) => ended(row, "dropped") || inBreak(row, range.to)).length,
  });
  const counted = joined(
    batches.filter(({ startDate, endDate }) => startDate <= range.to && endDate >= range.from),
  );
  return {
    ...roll(counted),
    girls: counted.filter(({ studentId }) => rows.students.find(({ id }) => id === studentId).gender === "f")
      .length,
    ...side(range),
    excused: marked("excused", range),
    ...sides(comparedRanges(period, today)),
    recent: sides(comparedRanges(null, today)),
    finished: roll(joined(batches.filter(({ endDate }) => within(endDate, range) && endDate < today))),
    slipping: naiveSlipping(rows, batches, today).length,
    weeks: { present: weekly("present"), absent: weekly("absent") },
  };
}

/** The class days that are checked, and have someone on the roll but no marks. */
function daysWithoutMarks(rows, batch, today) {
  const isOnRoll = (row, day) =>
    row.enrolledOn <= day &&
    !inBreak(row, day) &&
    (!row.endedOn || day < row.endedOn || (day === row.endedOn && row.completion === "completed"));
  return Array.from({ length: 30 }, (_, back) => addDays(today, -1 - back))
    .filter((day) => batch.weekdays.includes(isoWeekday(day)))
    .filter((day, at) => at < 2 || day >= addDays(today, -7))
    .filter((day) => within(day, { from: batch.startDate, to: batch.endDate }))
    .filter((day) => ofBatches(rows.enrolments, [batch]).some((row) => isOnRoll(row, day)))
    .filter((day) => !ofBatches(rows.marks, [batch]).some(({ date }) => date === day));
}

/** The flags of one center's batches. Every tutor has synced today but `rows.unsyncedTutorId`, who never has. */
export function naiveFlags(rows, ofCenter, today) {
  const batches = ofCenter.filter((batch) => !isArchived(rows, batch));
  const { recent } = naiveCounts(rows, batches, null, today);
  const isEnough = ({ present, absent }) => present + absent >= 20;
  const unmarked = batches.filter((batch) => daysWithoutMarks(rows, batch, today).length >= 2);
  const isUnsynced = ({ tutorIds }) => tutorIds.includes(rows.unsyncedTutorId);
  const raised = {
    no_tutor: batches.some(
      (batch) => batch.tutorIds.length === 0 && batch.startDate <= today && today <= batch.endDate,
    ),
    low_attendance: isEnough(recent.latest) && naiveAttendance(recent.latest) < 60,
    falling: isEnough(recent.latest) && isEnough(recent.previous) && naiveChange(recent) <= -10,
    not_marked: !unmarked.every(isUnsynced),
    not_synced: unmarked.some(isUnsynced),
    open_statuses: ofBatches(
      rows.enrolments,
      batches.filter(({ endDate }) => endDate < today),
    ).some(({ endedOn }) => !endedOn),
  };
  return Object.keys(raised).filter((flag) => raised[flag]);
}
