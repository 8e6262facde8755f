import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { useQuestion } from "@/stores/confirm";
import {
  createRunningBatch,
  engine,
  goTo,
  openApp,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
  type,
} from "@/test/app";

/** Child 1 has missed nine classes, Child 2 three with a week's leave among them, and Child 3 two. */
async function batchWithAbsentees() {
  const district = await createRunningBatch(server.admin, 3);
  const { coordinator, students, markOf, day, batch } = district;
  const marks = ["AAAAAAAAA", "PAEEEEEAA", "AAAAAAPAA"].flatMap((letters, seat) =>
    [...letters].map((letter, at) =>
      markOf(students[seat], {
        date: day(at - 9),
        status: { P: "present", A: "absent", E: "excused" }[letter],
      }),
    ),
  );
  await coordinator.saveAll("attendance", marks);
  await coordinator.edit("students", students[0], { guardianPhone: "00000 54321" });
  const followUp = { batchId: batch.id, studentId: students[0].id, date: day(), outcome: "not_reached" };
  return { ...district, followUp };
}

const listed = () =>
  screen.queryAllByTestId("slipping-card").map((card) => within(card).getByText(/^Child/).props.children);
const followUpsOn = async (staff) =>
  (await staff.synced("followUps")).map(({ outcome, note }) => [outcome, note]);

test("offline from Home: two taps to ring a guardian, and two more to record it", async () => {
  const { coordinator } = await batchWithAbsentees();
  const dial = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openApp(coordinator);
  await screen.findByTestId("home-summary");
  await setOnline(false);
  await restartApp();
  await tap("2 students slipping");
  await tap("Call Kamla Verma");
  expect(dial).toHaveBeenLastCalledWith("tel:+910000054321");
  expect(listed()).toEqual(["Child 1", "Child 2"]);

  await tap("Follow up: Child 1");
  await tap("Not reached");
  await screen.findByText("Followed up · 1");
  expect(screen.getByText("No follow-up yet · 1")).toBeTruthy();
  expect(within(screen.getByTestId("follow-up")).getByText("Not reached")).toBeTruthy();
  await setOnline(true);
  await syncNow();
  expect(await followUpsOn(coordinator)).toEqual([["not_reached", null]]);
});

test("a follow-up is corrected, and taken back", async () => {
  const { tutor, followUp } = await batchWithAbsentees();
  await tutor.save("followUps", followUp);
  await openApp(tutor, "Slipping");
  await tap("Edit follow-up: Child 1");
  await tap("Visited", "radio");
  await type("Note (optional)", "Has a fever");
  await tap("Close");
  await tap("Keep editing");
  await tap("Save");
  await within(await screen.findByTestId("follow-up")).findByText("Has a fever");
  await syncNow();
  expect(await followUpsOn(tutor)).toEqual([["visited", "Has a fever"]]);

  await tap("Edit follow-up: Child 1");
  await tap("Take back");
  await screen.findByText("Take back this follow-up?");
  await act(async () => useQuestion.getState().current.answer(true));
  await screen.findByText("No follow-up yet · 2");
  await syncNow();
  expect(await followUpsOn(tutor)).toEqual([]);
});

test("a tutor cannot change another's follow-up, and the list lets go of a child who comes back", async () => {
  const { coordinator, tutor, followUp, students, markOf } = await batchWithAbsentees();
  await coordinator.save("followUps", followUp);
  await openApp(tutor);
  await tap("2 students slipping");
  await within(await screen.findByTestId("follow-up")).findByText(/Test coordinator$/);
  expect(screen.queryByLabelText("Edit follow-up: Child 1")).toBeNull();

  await act(() => engine().save([{ table: "attendance", row: markOf(students[0]) }]));
  await waitFor(() => expect(listed()).toEqual(["Child 2"]));
  await act(() => engine().save([{ table: "attendance", row: markOf(students[1]) }]));
  await screen.findByText("Nobody is slipping");
});

test("a director reads the same list from the server, and the phone keeps no name or number of it", async () => {
  const { coordinator, followUp, batch } = await batchWithAbsentees();
  await coordinator.save("followUps", { ...followUp, note: "Switched off" });
  const atCenter = { centerId: batch.centerId };
  await openApp(await server.admin.invite("director"), "Slipping", atCenter);
  await screen.findByText("Switched off");
  expect(listed()).toEqual(["Child 2", "Child 1"]);
  expect(screen.queryByText("Follow up")).toBeNull();
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toMatch(/Child \d|Kamla|54321|Switched off/);

  await setOnline(false);
  await restartApp();
  await goTo("Slipping", atCenter);
  await screen.findByText("Not loaded on this phone");
});
