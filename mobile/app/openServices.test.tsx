import { systemTimers } from "@field/sync";
import { act, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createRunningBatch, engine, link, openApp, reportNetwork, server } from "@/test/app";
import { clear, down } from "../../sync/test/link";

// As behind another app, where Android runs no timer. Nothing here may rely on a retry.
beforeAll(() => void jest.spyOn(systemTimers, "after").mockReturnValue(() => undefined));

async function openWithUnsentMark() {
  const { tutor, students, markOf } = await createRunningBatch(server.admin, 1);
  await openApp(tutor);
  await reportNetwork("wifi", false);
  await act(() => engine().sync());
  await act(() => engine().save([{ table: "attendance", row: markOf(students[0]) }]));
  expect(engine().status.pending).toBe(1);
}

const expectSent = () => waitFor(() => expect(engine().status.pending).toBe(0));

test.each([
  ["the same network reaches the internet again", "wifi", true],
  ["the phone moves to another network", "cellular", false],
] as const)("work is sent when %s, though it never disconnected", async (_name, type, reachable) => {
  await openWithUnsentMark();
  link.interference = down;
  await act(() => engine().sync());
  link.interference = clear;
  await reportNetwork(type, reachable);
  await expectSent();
});

test("work is sent when the user leaves the app straight after saving", async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await openWithUnsentMark();
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener("background")));
  await expectSent();
});
