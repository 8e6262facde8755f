import { screen, waitFor } from "@testing-library/react-native";
import { choose, createDistrict, goTo, openApp, server, setOnline, tap, type } from "@/test/app";

let district;
beforeAll(async () => void (district = await createDistrict(server.admin, ["Rampur", "Biswan"])));

const userOnServer = async (email) =>
  (await server.admin.synced("users")).find((user) => user.email === email);

test("an invitation waits for a connection, and keeps what was typed", async () => {
  await openApp(server.admin, "AdminUsers");
  await tap("Invite user");
  await type("Name", "ज़ोया खान");
  await type("Email", " Zoya@Example.org ");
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
  expect(zoya).toMatchObject({ role: "coordinator", status: "invited" });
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

test("taking a center away first shows when that phone last synced", async () => {
  await district.tutor.pull({ pending: 3 });
  await openApp(server.admin, "AdminUserForm", { userId: district.tutor.id });
  await screen.findByText("Rampur, Sitapur");
  expect(screen.queryByText(/last synced/)).toBeNull();
  await tap("Remove Rampur, Sitapur");
  await screen.findByText(/last synced just now.*3 /);
  await tap("Save");
  await screen.findByText("User updated");
  expect((await userOnServer(district.tutor.user.email)).scopes).toMatchObject([
    { centerId: district.centers[1].id },
  ]);
});

test("a coordinator made a volunteer keeps their schools and loses their centers", async () => {
  await openApp(server.admin, "AdminUserForm", { userId: district.coordinator.id });
  await tap("Volunteer", "radio");
  await tap("Save");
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
