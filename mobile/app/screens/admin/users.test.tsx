import { screen, waitFor } from "@testing-library/react-native";
import {
  choose,
  createDistrict,
  goTo,
  link,
  openApp,
  restartApp,
  server,
  setOnline,
  syncNow,
  tap,
  type,
} from "@/test/app";
import { clear, losingReplies } from "../../../../sync/test/link";

let district;
beforeAll(async () => void (district = await createDistrict(server.admin, ["Rampur", "Biswan"])));

const userOnServer = async (email) =>
  (await server.admin.synced("users")).find((user) => user.email === email);

test("an invitation waits for a connection, and keeps what was typed", async () => {
  await openApp(server.admin, "AdminUsers");
  await tap("Invite user");
  await type("Name", "ज़ोया खान");
  await type("Email", " Zoya@Example.org ");
  await type("Phone number (optional)", "+91 00000 12345");
  await tap("Coordinator", "radio");
  await choose("Schools", "GPS Khairabad, Sitapur");
  await choose("Centers", "Biswan, Sitapur");
  await setOnline(false);
  await tap("Invite");
  await screen.findByText("Not saved. No connection to the server.");

  await setOnline(true);
  await tap("Invite");
  await type("Name, email or role", "जोया");
  await screen.findByText("zoya@example.org");
  expect(screen.queryByText("Test teacher")).toBeNull();
  const zoya = await userOnServer("zoya@example.org");
  expect(zoya).toMatchObject({ role: "coordinator", status: "invited", phone: "0000012345" });
  expect(zoya.scopes.map((scope) => scope.schoolId ?? scope.centerId).sort()).toEqual(
    [district.school.id, district.centers[1].id].sort(),
  );
});

test("an email that is taken is an error on its field", async () => {
  await openApp(server.admin, "AdminUserForm");
  await type("Name", "Second tutor");
  await type("Email", district.tutor.user.email);
  await tap("Invite");
  await screen.findByText("Someone with this email is already a user.");
});

test("an invitation whose reply was lost succeeds when it is sent again, even after a kill", async () => {
  await openApp(server.admin, "AdminUserForm");
  await type("Name", "Imran Ali");
  await type("Email", "imran@example.org");
  link.interference = losingReplies;
  await tap("Invite");
  await screen.findByText(/^Not saved/);
  expect(await userOnServer("imran@example.org")).toBeDefined();
  link.interference = clear;
  await restartApp();
  await tap("Invite");
  await screen.findByText("Imran Ali can now sign in");
});

test("an email can be corrected until the first sign-in", async () => {
  const invitation = { name: "Meena Devi", email: "meena@exmaple.org", role: "tutor" };
  const { id } = await server.admin.call("POST", "/admin/users", invitation);
  await openApp(server.admin, "AdminUserForm", { userId: id });
  await type("Email", "meena@example.org");
  await tap("Save");
  await screen.findByText("User updated");
  expect(await userOnServer("meena@example.org")).toMatchObject({ id });

  await goTo("AdminUserForm", { userId: district.teacher.id });
  await screen.findByDisplayValue("Test teacher");
  expect(screen.queryByLabelText("Email")).toBeNull();
});

test("an edit keeps what another admin changed while the form was open", async () => {
  const { id, user } = await server.admin.invite("tutor", [{ schoolId: district.school.id }]);
  await openApp(server.admin, "AdminUserForm", { userId: id });
  await choose("Centers", "Biswan, Sitapur");
  const school = await server.admin.save("schools", {
    name: "GPS Laharpur",
    district: "Sitapur",
    state: "UP",
  });
  const theirs = { name: "Renamed", status: "disabled" };
  await server.admin.call("PATCH", `/admin/users/${id}`, { ...theirs, scopes: [{ schoolId: school.id }] });
  await syncNow();
  await screen.findByText("Disabled: they cannot sign in.");
  await tap("Save");
  await screen.findByText("User updated");
  const saved = await userOnServer(user.email);
  expect(saved).toMatchObject(theirs);
  expect(saved.scopes.map((scope) => scope.schoolId ?? scope.centerId).sort()).toEqual(
    [school.id, district.centers[1].id].sort(),
  );
});

test("disabling someone first lists their groups", async () => {
  await district.addGroup();
  await district.addGroup({ name: "Closed", archived: true });
  await openApp(server.admin, "AdminUserForm", { userId: district.teacher.id });
  await tap("Disable user");
  await screen.findByText("Sunflowers");
  expect(screen.queryByText("Closed")).toBeNull();
});

test("taking a center away first shows the batches there, and when that phone last synced", async () => {
  await district.addBatch({ name: "Morning" });
  await district.addBatch({ name: "Finished", endDate: district.day(-1) });
  await district.addBatch({ name: "Elsewhere", centerId: district.centers[1].id });
  await district.tutor.pull({ pending: 3 });
  await openApp(server.admin, "AdminUserForm", { userId: district.tutor.id });
  await tap("Remove Rampur, Sitapur");
  await tap("Save");
  await screen.findByText("Digital basics · Morning");
  await screen.findByText(/last synced just now.*3 /);
  expect(screen.queryByText(/Finished|Elsewhere/)).toBeNull();
  expect((await userOnServer(district.tutor.user.email)).scopes).toHaveLength(2);
  await tap("Change now");
  await screen.findByText("User updated");
  expect((await userOnServer(district.tutor.user.email)).scopes).toMatchObject([
    { centerId: district.centers[1].id },
  ]);
});

test("a coordinator made a volunteer keeps their schools and loses their centers", async () => {
  await openApp(server.admin, "AdminUserForm", { userId: district.coordinator.id });
  await tap("Volunteer", "radio");
  await tap("Save");
  await tap("Change now");
  await screen.findByText("User updated");
  expect(await userOnServer(district.coordinator.user.email)).toMatchObject({
    role: "volunteer",
    scopes: [{ schoolId: district.school.id }],
  });
});

test.each([
  ["active", true, /last synced/],
  ["invited", false, /has never synced/],
])("a disabled user is enabled again as %s", async (status, hasSynced, lastSync) => {
  const staff = await server.admin.invite("tutor");
  if (hasSynced) await staff.pull();
  await openApp(server.admin, "AdminUserForm", { userId: staff.id });
  await tap("Disable user");
  await screen.findByText(lastSync);
  await tap("Disable now");
  await screen.findByText("Disabled: they cannot sign in.");
  expect((await staff.request("GET", "/sync/pull")).status).toBe(401);
  await tap("Enable user");
  await screen.findByRole("button", { name: "Disable user" });
  expect((await userOnServer(staff.user.email)).status).toBe(status);
});

test("the only admin is told why they cannot be disabled", async () => {
  await openApp(server.admin, "AdminUsers");
  await goTo("AdminUserForm", { userId: server.admin.id });
  await tap("Disable user");
  await tap("Disable now");
  await waitFor(() => expect(screen.getByText(/only active admin/)).toBeTruthy());
});
