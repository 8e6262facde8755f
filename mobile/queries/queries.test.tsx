import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { ServicesContext } from "@/contexts/services";
import { useSession } from "@/stores/session";
import {
  createRunningBatch,
  engine,
  link,
  openApp,
  restartApp,
  server,
  setOnline,
  syncNow,
} from "@/test/app";
import { down, hanging, only } from "../../sync/test/link";
import { useServerFigures } from "./figures";
import { useRows } from "./rows";

function mount<Result>(hook: () => Result) {
  const { services } = useSession.getState() as any;
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  return renderHook(hook, { wrapper }).result;
}

const slices = () => link.calls.filter(({ path }) => path === "/sync/slice");

describe("rows", () => {
  const mountMarks = (batchId, from?) =>
    mount(() =>
      useRows(["marks", batchId], (source) => source.read("attendance", { batchId }), {
        slice: { batchId, from },
      }),
    );

  test("a tutor's come from the store, and follow a save and a pull", async () => {
    const { tutor, coordinator, batch, students, markOf } = await createRunningBatch(server.admin, 2);
    await openApp(tutor);
    const marks = mountMarks(batch.id);
    await waitFor(() => expect(marks.current.data).toEqual([]));
    await act(() => engine().save([{ table: "attendance", row: markOf(students[0]) }]));
    await waitFor(() => expect(marks.current.data).toHaveLength(1));
    await coordinator.save("attendance", markOf(students[1]));
    await syncNow();
    await waitFor(() => expect(marks.current.data).toHaveLength(2));
    expect(slices()).toEqual([]);
  });

  test("a change during the first read is not missed", async () => {
    const { tutor, students, markOf } = await createRunningBatch(server.admin, 1);
    await openApp(tutor);
    await setOnline(false);
    let finish;
    const slow = new Promise((resolve) => (finish = resolve));
    const marks = mount(() =>
      useRows(["slow"], async (source) => (await Promise.all([source.read("attendance"), slow]))[0]),
    );
    await act(() => engine().save([{ table: "attendance", row: markOf(students[0]) }]));
    finish();
    await waitFor(() => expect(marks.current.data).toHaveLength(1));
  });

  test("a day older than the phone holds comes from a slice", async () => {
    const { coordinator, batch, students, markOf, day } = await createRunningBatch(server.admin, 1);
    await coordinator.save("attendance", markOf(students[0], { date: day(-50) }));
    await openApp(coordinator);
    const marks = mountMarks(batch.id, day(-50));
    await waitFor(() => expect(marks.current.data).toMatchObject([{ date: day(-50) }]));
  });

  test("a director's are not loaded while offline, never empty, and arrive on reconnect", async () => {
    const { admin, tutor, batch, students, markOf } = await createRunningBatch(server.admin, 1);
    await tutor.save("attendance", markOf(students[0]));
    await openApp(await admin.invite("director"));
    await setOnline(false);
    const marks = mountMarks(batch.id);
    await waitFor(() =>
      expect(marks.current).toMatchObject({ data: undefined, error: { failure: "offline" } }),
    );
    await setOnline(true);
    await waitFor(() => expect(marks.current.data).toHaveLength(1));
  });
});

describe("server figures", () => {
  async function loadOnce() {
    const district = await createRunningBatch(server.admin, 2);
    await openApp(district.coordinator);
    const mountFigures = () =>
      mount(() => useServerFigures<any>("/engagement", { programId: district.programId }));
    const figures = mountFigures();
    await waitFor(() => expect(figures.current.data).toMatchObject([{ enrolled: 2 }]));
    return { ...district, figures, mountFigures };
  }

  test("an unchanged refresh is a 304 that renews their time, and a sync brings a change", async () => {
    const { figures, tutor, students, markOf } = await loadOnce();
    const first = figures.current.updatedAt;
    const statuses = [];
    link.interference = only("/engagement", (_call, deliver) =>
      deliver().then((reply) => (statuses.push(reply.status), reply)),
    );
    await act(() => figures.current.refetch());
    await waitFor(() => expect(figures.current.updatedAt > first).toBe(true));
    expect(statuses).toEqual([304]);

    await tutor.save("attendance", markOf(students[0]));
    await syncNow();
    await waitFor(() => expect(figures.current.data).toMatchObject([{ avgAttendancePct: 100 }]));
  });

  test.each([
    ["is still out", hanging, { isFetching: true }],
    ["fails", down, { error: { failure: "offline" } }],
  ])(
    "after a restart they show, with their own time, while the refresh %s",
    async (_name, interference, state) => {
      const { figures, mountFigures } = await loadOnce();
      const { data, updatedAt } = figures.current;
      link.interference = interference;
      await restartApp();
      const again = mountFigures();
      await waitFor(() => expect(again.current).toMatchObject({ data, updatedAt, ...state }));
    },
  );
});
