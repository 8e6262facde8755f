import { DAY_MS } from "@field/core";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Text } from "@/components/ui";
import { useSyncBadge } from "@/contexts/syncBadge";
import {
  createDistrict,
  createRunningBatch,
  engine,
  link,
  openApp,
  pickDate,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
} from "@/test/app";
import { notifier } from "@/utils/notifier";
import { ports } from "@/utils/ports";
import { down } from "../../../sync/test/link";
import { ErrorBoundary } from "../ErrorBoundary";

const tabs = () => screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);
const shown = (names) =>
  names.filter((name) => screen.queryByRole("button", { name: new RegExp(`^${name}`) }));
const moveClock = (by) => jest.spyOn(ports.timers, "now").mockImplementation(() => Date.now() + by);

afterEach(() => (ports.timers.now as any).mockRestore?.());

test.each([
  ["volunteer", ["Literacy"], []],
  ["tutor", ["Literacy", "Skills"], ["Engagement"]],
  ["coordinator", ["Literacy", "Skills"], ["Engagement", "Dashboard"]],
  ["director", ["Literacy", "Skills"], ["Engagement", "Dashboard", "Programs"]],
  ["admin", ["Literacy", "Skills"], ["Engagement", "Dashboard", "Users", "Schools, centers", "Deletion"]],
])("the tabs and More of a %s", async (role, programs, more) => {
  const { admin, school, centers } = await createDistrict(server.admin);
  await openApp(await admin.invite(role, [{ schoolId: school.id }, { centerId: centers[0].id }]));
  expect(tabs()).toEqual(["Home", ...programs, "More"]);
  await tap("More", "tab");
  expect(shown(["Engagement", "Dashboard", "Programs", "Users", "Schools, centers", "Deletion"])).toEqual(
    more,
  );
});

test("someone with no Scope is told what to do, and a message from the Notifier brings their new one", async () => {
  const { admin, centers } = await createDistrict(server.admin);
  const tutor = await admin.invite("tutor", [], "<b>Imran</b> Khan");
  await openApp(tutor);
  expect(await screen.findByText(/^You have no school or center yet/)).toBeOnTheScreen();
  expect(screen.getByText("Namaste, <b>Imran</b>!")).toBeOnTheScreen();
  expect(tabs()).toEqual(["Home", "More"]);

  await admin.call("PATCH", `/admin/users/${tutor.id}`, { scopes: [{ centerId: centers[0].id }] });
  act(() => notifier.emit({}));
  expect(await screen.findByRole("tab", { name: "Skills" })).toBeOnTheScreen();
});

test("a change shows as stuck once it has waited a day, until it is sent", async () => {
  const { tutor, students, markOf } = await createRunningBatch(server.admin, 1);
  await openApp(tutor);
  await setOnline(false);
  await act(() => engine().save([{ table: "attendance", row: markOf(students[0]) }]));
  const stuck = () => screen.queryByText(/^Some changes have been waiting since/);

  moveClock(DAY_MS - 600_000);
  await syncNow();
  expect(stuck()).toBeNull();
  moveClock(DAY_MS + 600_000);
  await syncNow();
  expect(stuck()).toBeOnTheScreen();
  await setOnline(true);
  await screen.findByText("0 pending");
  expect(stuck()).toBeNull();
});

test("a clock that has jumped back ten years asks for today's date, questions a far one, and lets it be changed", async () => {
  const { tutor, day } = await createRunningBatch(server.admin, 1);
  await openApp(tutor);
  link.interference = down;
  moveClock(-3650 * DAY_MS);
  await restartApp();
  expect(await screen.findByRole("button", { name: "This is today's date" })).toBeDisabled();
  await pickDate("Today's date", day(-1));
  await screen.findByText(/so today cannot be earlier/);
  await pickDate("Today's date", day(146));
  await tap("This is today's date");
  await screen.findByText(/^That is 146 days after this phone last synced/);
  await tap("Yes, it is");
  await waitFor(() => expect(engine().today()).toBe(day(146)));

  await tap("Change today's date");
  await pickDate("Today's date", day(1));
  await tap("This is today's date");
  await waitFor(() => expect(screen.queryByText("What is today's date?")).toBeNull());
  expect(engine().today()).toBe(day(1));
});

test("a first download shows its progress, and says that lists are incomplete", async () => {
  await openApp(await server.admin.invite("tutor"));
  const download = { rows: 12000, todayReady: true } as any;
  act(() =>
    useSyncBadge.setState({ status: { ...engine().status, phase: "syncing", downloaded: false, download } }),
  );
  expect(screen.getByText("Downloading: 12,000 records so far")).toBeOnTheScreen();
  expect(screen.getByText("Today's attendance can be marked")).toBeOnTheScreen();
  expect(screen.getByText(/lists may be incomplete/)).toBeOnTheScreen();
  expect(screen.queryByText("Nothing here yet")).toBeNull();
});

test("a screen that throws gives way to a message, and can be tried again", () => {
  const quiet = jest.spyOn(console, "error").mockImplementation();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error("broken");
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText("The app hit a problem")).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Mended")).toBeOnTheScreen();
  quiet.mockRestore();
});
