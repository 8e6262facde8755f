// Runs the whole app, with its real engine on SQLite, against the real server.
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { App } from "@/app/App";
import { restoreSession } from "@/app/launch";
import { navigationRef } from "@/navigation/params";
import { useToast } from "@/stores/toast";
import { keepProfile, keepTokens } from "@/stores/cachedSession";
import { useCodeSent } from "@/stores/codeSent";
import { useLanguage } from "@/stores/language";
import { signOut, useSession } from "@/stores/session";
import { ports } from "@/utils/ports";
import { defaultAddress } from "@/utils/serverAddress";
import { signIn, type Staff } from "../../server/test/client";
import { clear, down, linkTo } from "../../sync/test/link";
import { cacheFile, cachedFiles } from "./cacheFolder";
import { startServer } from "./server";

export { createDistrict, createRunningBatch } from "../../server/test/district";

/** One server for each test file. `server.admin` seeds it. */
export const server = {} as Awaited<ReturnType<typeof startServer>>;
/** Set `link.interference` to break requests; `link.calls` lists them. */
export const link = linkTo(server);
ports.http.client = link.client;

beforeAll(async () => {
  // The engine and its timers update screens on their own, so tests wait with `findBy` and React need not warn.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  Object.assign(server, await startServer());
});
afterAll(() => server.close());
afterEach(async () => {
  await act(() => signOut());
  await AsyncStorage.clear();
  cachedFiles.clear();
  useLanguage.setState({ language: "en", unsent: false });
  useToast.setState({ current: null });
  Object.assign(link, { interference: clear, calls: [] });
});

/** The signed-in user's engine. */
export const engine = () => (useSession.getState() as any).services.engine;

function launch() {
  void restoreSession();
  render(<App />);
}

/** Opens the app as `staff`, waits for the first sync, and goes to a screen. With no `staff` it shows sign-in. */
export async function openApp(staff?: Staff, route?: string, params?: object) {
  if (staff) {
    // The phone has a session of its own, so that its sign-out leaves `staff` able to seed.
    const { session } = await signIn(server, staff.user.email);
    await keepTokens(session);
    await keepProfile({ ...session, serverUrl: defaultAddress });
  }
  launch();
  await waitFor(() => expect(useSession.getState().phase).toBe(staff ? "signedIn" : "signedOut"));
  if (staff) await waitFor(() => expect(engine().status.phase).not.toBe("syncing"));
  if (route) await goTo(route, params);
}

/** As after Android has killed the app. */
export async function restartApp() {
  screen.unmount();
  const { services } = useSession.getState() as any;
  await services?.close();
  useCodeSent.setState({ email: null });
  launch();
  await waitFor(() => expect(useSession.getState().phase).not.toBe("opening"));
}

/** As when Android destroys the activity and keeps the process: after Back, or a change of text size. */
export function recreateActivity() {
  screen.unmount();
  render(<App />);
}

export const goTo = (route: string, params?: object) =>
  act(async () => (navigationRef as any).navigate(route, params));

export const syncNow = () => act(() => engine().sync());

/** Airplane mode, or its end. */
export function setOnline(online: boolean, interference = online ? clear : down) {
  link.interference = interference;
  return reportNetwork(online ? "cellular" : "none", online);
}

/** As NetInfo does on Android: any network counts as connected, even one that carries nothing. */
export function reportNetwork(type: "none" | "cellular" | "wifi", isInternetReachable: boolean) {
  const listener = (NetInfo.addEventListener as any).mock.calls.at(-1)[0];
  return act(async () => listener({ type, isConnected: type !== "none", isInternetReachable }));
}

/** The file that the user picks next. Android copies it into the cache, under another name. */
export function chooseDocument(name: string, content: string | Uint8Array) {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    const uri = cacheFile("DocumentPicker", name.slice(name.lastIndexOf(".")), content);
    return { canceled: false, assets: [{ uri, name, size: cachedFiles.get(uri).length, lastModified: 0 }] };
  });
}

/** Waits for a control, then presses it. */
export async function tap(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function choose(label: string, option: string | RegExp) {
  await tap(new RegExp(`^${label}:`));
  await tap(option, "radio");
}

export async function pickDate(label: string, day: string) {
  await tap(new RegExp(`^${label}:`));
  const { onValueChange } = (DateTimePickerAndroid.open as any).mock.calls.at(-1)[0];
  await act(async () => onValueChange({}, new Date(`${day}T00:00`)));
}
