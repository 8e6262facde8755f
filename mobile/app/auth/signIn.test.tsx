import { openEngine } from "@field/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { forgetTokens, readProfile } from "@/stores/cachedSession";
import { signOut } from "@/stores/session";
import {
  createRunningBatch,
  engine,
  link,
  openApp,
  recreateActivity,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
  type,
} from "@/test/app";
import { ports } from "@/utils/ports";
import { answering, clear, down } from "../../../sync/test/link";

const inDevanagari = (digits) => digits.replace(/\d/g, (digit) => "०१२३४५६७८९"[digit]);
/** React Native hands on Android's exception as the request's text. */
const untrusted = () => Promise.reject({ config: {}, request: { responseText: "Chain validation failed" } });
const home = () => screen.findByRole("heading", { name: "Home" });

async function askForCode(email) {
  await type("Email", email);
  await tap("Send code");
}

async function enter(code) {
  await type("One-time code", code);
  await tap("Sign in");
}

async function signIn({ user }) {
  await askForCode(user.email);
  await screen.findByLabelText("One-time code");
  await enter(await server.codeFor(user.email));
  await home();
}

test("an email in capitals and a code in Devanagari sign in, after a short and a wrong code", async () => {
  const { user } = await server.admin.invite("tutor");
  await openApp();
  await askForCode(` ${user.email.toUpperCase()} `);
  await enter("123");
  expect(await screen.findByText("Enter the six digits from the email.")).toBeOnTheScreen();
  const code = await server.codeFor(user.email);
  await enter(code === "000000" ? "111111" : "000000");
  expect(await screen.findByText(/^Wrong code/)).toBeOnTheScreen();
  await enter(inDevanagari(`${code.slice(0, 3)} ${code.slice(3)}\u200d`));
  await home();

  const { token } = JSON.parse(await getItemAsync("tokens"));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test.each([
  ["not an email", "asha", clear, /^Enter an email address/],
  ["not invited", "asha@example.org", clear, "No invitation found. Contact your coordinator."],
  ["too many tries", "asha@example.org", answering(429, { error: "too_many_requests" }), /^Too many tries/],
  ["mail down", "asha@example.org", answering(503, { error: "mail_unavailable" }), /could not be emailed/],
  ["a Wi-Fi portal", "asha@example.org", answering(200, "<html>"), /did not come from the app's server/],
  ["a wrong clock", "asha@example.org", untrusted, /Check this phone's date and time/],
  ["offline", "asha@example.org", down, "No connection to the server."],
])("%s is said beside the field, which keeps its text", async (_name, email, interference, message) => {
  await openApp();
  link.interference = interference;
  await askForCode(email);
  expect(await screen.findByRole("alert", { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
  expect(screen.queryByText("Try the demo")).toBeNull();
});

test("a cached session opens Home with no connection", async () => {
  await openApp((await createRunningBatch(server.admin, 1)).tutor);
  link.interference = down;
  await restartApp();
  await home();
  expect(await screen.findByText("Digital basics")).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test("a recreated activity goes on with the open engine, and starts no second one on its Outbox", async () => {
  await openApp(await server.admin.invite("tutor"));
  const first = engine();
  recreateActivity();
  await home();
  expect(engine() === first).toBe(true);
});

test.each([
  [9, "One-time code"],
  [11, "Email"],
])("killed for %i minutes behind the mail app, it asks for the %s", async (minutes, field) => {
  const { user } = await server.admin.invite("tutor");
  await openApp();
  await askForCode(user.email);
  await screen.findByLabelText("One-time code");
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + minutes * 60_000);
  await restartApp();
  clock.mockRestore();
  expect(await screen.findByLabelText(field)).toBeOnTheScreen();
});

test("a disabled user is signed out at the next sync, and told", async () => {
  const tutor = await server.admin.invite("tutor");
  await openApp(tutor, "Settings");
  await server.admin.call("PATCH", `/admin/users/${tutor.id}`, { status: "disabled" });
  await tap("Sync now");
  expect(await screen.findByText(/^Your account has been disabled/)).toBeOnTheScreen();
  expect(screen.queryByText("Everything is up to date")).toBeNull();
  expect(await getItemAsync("tokens")).toBeNull();
  await restartApp();
  expect(await screen.findByText(/^Your account has been disabled/)).toBeOnTheScreen();
});

test("a sixth code in an hour is refused with the wait, and an earlier one still signs in", async () => {
  const email = "often@example.org";
  await server.admin.call("POST", "/admin/users", { email, name: "Often Asked", role: "tutor" });
  for (let asked = 0; asked < 5; asked += 1) await server.request("POST", "/auth/code", { body: { email } });
  await openApp();
  await askForCode(email);
  expect(await screen.findByText(/Use the newest, or ask for another in \d+ minutes/)).toBeOnTheScreen();
  await enter(await server.codeFor(email));
  await home();
});

test("too many wrong codes are told how long to wait", async () => {
  const { user } = await server.admin.invite("tutor");
  await openApp();
  await askForCode(user.email);
  const wrong = (await server.codeFor(user.email)) === "000000" ? "111111" : "000000";
  const guess = () => server.request("POST", "/auth/verify", { body: { email: user.email, code: wrong } });
  for (let round = 0; round < 3; round += 1) {
    for (let tries = 0; tries < 5; tries += 1) await guess();
    await server.request("POST", "/auth/code", { body: { email: user.email } });
  }
  await enter(wrong);
  expect(await screen.findByText(/^Too many wrong codes. Try again in 24 hours/)).toBeOnTheScreen();
});

test("a sign-out with no signal ends the session on the server at the next reconnect", async () => {
  await openApp(await server.admin.invite("tutor"));
  const { token } = JSON.parse(await getItemAsync("tokens"));
  const pull = async () => (await server.request("GET", "/sync/pull", { token })).status;
  await setOnline(false);
  await act(() => signOut());
  await screen.findByLabelText("Email");
  expect(await pull()).toBe(200);
  await setOnline(true);
  await waitFor(async () => expect(await pull()).toBe(401));
});

test("an app killed while signing out starts signed out, with the store wiped", async () => {
  await openApp((await createRunningBatch(server.admin, 1)).tutor);
  const profile = await readProfile();
  expect(await engine().read("students")).toHaveLength(1);
  await forgetTokens();
  await restartApp();
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  expect(await readProfile()).toBeNull();

  const reopened = await openEngine(ports, { ...profile, token: "", refreshToken: "" });
  expect(await reopened.read("students")).toEqual([]);
  await reopened.close();
});

test("a store that will not open does not trap the phone", async () => {
  await openApp(await server.admin.invite("tutor"));
  const broken = jest.spyOn(ports, "openDatabase").mockRejectedValue(new Error("unable to open"));
  await restartApp();
  expect(await screen.findByText("Could not open your data")).toBeOnTheScreen();
  await tap("Sign out");
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  broken.mockRestore();
});

test("unsent work goes only to the server that it was made for", async () => {
  const { tutor, students, markOf } = await createRunningBatch(server.admin, 1);
  await openApp(tutor);
  await setOnline(false);
  await act(() => engine().save([{ table: "attendance", row: markOf(students[0]) }]));

  // Both addresses lead to the one test server, so even the user's id is the same.
  async function moveTo(address) {
    await act(() => signOut());
    link.interference = clear;
    await tap(/^Server/);
    await type("Server address", address);
    await tap("Save");
    await signIn(tutor);
    await syncNow();
    return tutor.synced("attendance");
  }
  expect(await moveTo("other.test")).toHaveLength(0);
  expect(await moveTo(" STAFF.test/ ")).toHaveLength(1);
});
