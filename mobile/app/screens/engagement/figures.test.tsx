// Holds what the screen and its CSV show equal to a naive count from raw rows.
import { addDays, NAMED_PERIODS, rangeOfPeriod } from "@field/core";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import fc from "fast-check";
import Papa from "papaparse";
import { engagement as words } from "@/locales/en/engagement";
import { useEngagementFilter } from "@/stores/engagementFilter";
import { goTo, openApp, server, setOnline, tap } from "@/test/app";
import { shareFile } from "@/utils/shareFile";
import {
  naiveAttendance,
  naiveChange,
  naiveCompletion,
  naiveCounts,
  naiveFlags,
  naiveSlipping,
} from "../../../../server/test/naive-engagement";
import { writeRandomProgram } from "../../../../server/test/random-program";

jest.mock("@/utils/shareFile", () => ({ shareFile: jest.fn() }));

const SENTENCES = {
  no_tutor: "has no active tutor",
  low_attendance: "Attendance under 60%",
  falling: "Attendance down",
  not_marked: "Attendance not marked",
  not_synced: "has never synced",
  open_statuses: "Batch ended",
};

const percent = (value) => (value === null ? "—" : `${value}%`);
const spoken = (value) => (value === null ? "no figure" : `${value}%`);
const cell = (value) => `${value ?? "—"}`;

/** What the summary and a card both show. */
function expectShared(view, counts, range) {
  view.getByLabelText(`Average attendance: ${spoken(naiveAttendance(counts))}`);
  const change = naiveChange(counts);
  const arrows = view
    .queryAllByLabelText(/^(Up|Down) /)
    .map(({ props }) => props["aria-label"].replace(/ points?$/, ""));
  expect(arrows).toEqual(change ? [`${change > 0 ? "Up" : "Down"} ${Math.abs(change)}`] : []);
  const lately = naiveAttendance(counts.recent.latest);
  if (!range && lately !== null) view.getAllByText(percent(lately));
  const finished = view.queryByText(/in finished batches$/)?.props.children;
  expect(finished).toBe(
    counts.finished.enrolled > 0
      ? `${percent(naiveCompletion(counts.finished))} in finished batches`
      : undefined,
  );
}

function cellsOf(counts, range) {
  const { enrolled, present, absent, excused, completed, dropped, girls, slipping } = counts;
  const figures = {
    ...{ enrolled, present, absent, excused, completed, dropped, girls, slipping },
    avgAttendancePct: naiveAttendance(counts),
    completionPct: naiveCompletion(counts),
    finishedPct: naiveCompletion(counts.finished),
    recentPct: naiveAttendance(counts.recent.latest),
    recentChange: naiveChange(counts.recent),
    ...(range && { change: naiveChange(counts) }),
  };
  return Object.fromEntries(
    Object.entries(figures).map(([column, value]) => [words.share.columns[column], cell(value)]),
  );
}

async function sharedRows(button) {
  await tap("Share report");
  await tap(button);
  return Papa.parse<any>(jest.mocked(shareFile).mock.lastCall[1], { header: true, skipEmptyLines: true })
    .data;
}

test.each([1, 2])(
  "program %i reads as a naive count does, for any class and period",
  async (seed) => {
    const { coordinator, classes, rows, day } = await writeRandomProgram(server.admin, seed);
    const today = day();
    await openApp(coordinator, "Engagement");

    async function check(skillClass, period) {
      const range = rangeOfPeriod(period, today);
      const batches = rows.batches.filter(({ classId }) => classId === (skillClass?.id ?? classId));
      const total = naiveCounts(rows, batches, range, today);
      const centers = rows.centers.map(({ id, name }) => {
        const own = batches.filter(({ centerId }) => centerId === id);
        return {
          name,
          own,
          counts: naiveCounts(rows, own, range, today),
          flags: naiveFlags(rows, own, today),
        };
      });
      await act(async () => useEngagementFilter.setState({ period, classId: skillClass?.id ?? null }));
      await screen.findByRole("button", { name: "Refresh", disabled: false });
      if (screen.queryByText(words.centers.noneOfClass)) {
        expect([
          total.enrolled,
          total.present,
          total.slipping,
          centers.flatMap(({ flags }) => flags),
        ]).toEqual([0, 0, 0, []]);
        return;
      }

      const summary = within(await screen.findByTestId("engagement-summary"));
      expectShared(summary, total, range);
      summary.getByText(`${total.enrolled}`);
      summary.getAllByText(percent(naiveCompletion(total)));
      screen.getByText(
        total.slipping ? new RegExp(`^${total.slipping} students? slipping$`) : "Nobody is slipping",
      );
      const called = screen.queryAllByTestId("call-row");
      expect(called).toHaveLength(centers.filter(({ flags }) => flags.length > 0).length);

      const [byCenter, byBatch] = [await sharedRows("CSV by center"), await sharedRows("CSV by batch")];
      for (const file of [byCenter, byBatch])
        expect(file.pop()).toMatchObject({ Center: "Total", ...cellsOf(total, range) });
      for (const { name, own, counts, flags } of centers) {
        if (flags[0])
          within(called.find((row) => within(row).queryByText(name))).getByText(words.flags[flags[0]]);
        const card = screen.queryAllByTestId("center-card").find((one) => within(one).queryByText(name));
        const line = byCenter.find((row) => row.Center === name);
        if (!card) {
          expect([line, counts.enrolled, counts.present, counts.slipping, flags]).toEqual([
            undefined,
            0,
            0,
            0,
            [],
          ]);
          continue;
        }
        expectShared(within(card), counts, range);
        within(card).getByLabelText(`Enrolled: ${counts.enrolled}`);
        within(card).getByLabelText(`Completion: ${spoken(naiveCompletion(counts))}`);
        expect(within(card).queryByText(/slipping$/)?.props.children).toBe(
          counts.slipping ? `${counts.slipping} slipping` : undefined,
        );
        expect(line).toMatchObject(cellsOf(counts, range));
        // A gap too short for a flag is told in the same words, so those two are only looked for.
        const told = Object.keys(SENTENCES).filter((flag) =>
          line[words.share.columns.flags].includes(SENTENCES[flag]),
        );
        expect(told.filter((flag) => flags.includes(flag) || !flag.startsWith("not_"))).toEqual(flags);
        for (const row of byBatch.filter(({ Center }) => Center === name)) {
          const starting = own.filter(({ startDate }) => startDate === row.Start);
          expect(
            starting.map((batch) => cellsOf(naiveCounts(rows, [batch], range, today), range)),
          ).toContainEqual(
            Object.fromEntries(Object.keys(cellsOf(total, range)).map((column) => [column, row[column]])),
          );
        }
      }
    }

    const anyDay = fc.integer({ min: -200, max: 10 }).map((offset) => addDays(today, offset));
    const range = fc.tuple(anyDay, anyDay).map((days) => ({ from: days.sort()[0], to: days[1] }));
    const property = fc.asyncProperty(
      fc.option(fc.constantFrom(...classes), { freq: 3 }),
      fc.oneof(fc.constantFrom(...NAMED_PERIODS), range),
      check,
    );
    await fc.assert(property, { seed, numRuns: 8, endOnFailure: true, examples: [[null, "all_time"]] });

    await setOnline(false);
    await goTo("Slipping");
    const slipping = naiveSlipping(rows, rows.batches, today).length;
    await waitFor(() =>
      screen.getByText(
        slipping ? `No follow-up yet · ${slipping}` : words.slipping.noneHelp.replace(/{{.*}}/, "3"),
      ),
    );
  },
  240_000,
);
