import { createDistrict, createRunningBatch, expect, test } from "./harness";
import { phoneStorage } from "./harness/traces";

const storedText = async (phone) => Object.values(await phoneStorage(phone)).join("\n");

async function markAllPresent(phone) {
  await phone.tap(/^Digital basics/);
  await phone.tap("All present");
  await phone.tap("Save");
}

test("Uninvited sign-in", async ({ phone, page }) => {
  await phone.open();
  await phone.field("Email").fill("stranger@example.org");
  await phone.tap("Send code");
  await expect(phone.text("No invitation found. Contact your coordinator.")).toBeVisible();
  await expect(phone.field("One-time code")).toHaveCount(0);
  await expect(phone.text("Try the demo")).toHaveCount(0);
  await phone.expectAccessible();

  await page.reload();
  await expect(phone.field("Email")).toBeVisible();
  expect(await storedText(phone)).not.toMatch(/session|token/i);
});

test("First use", async ({ phone, server: { admin } }) => {
  const school = await admin.save("schools", { name: "GPS Khairabad", district: "Sitapur", state: "UP" });
  await phone.signIn(await admin.invite("tutor", [{ schoolId: school.id }]));
  await expect(phone.text("Tutor")).toBeVisible();
  await expect(phone.text("Nothing here yet")).toBeVisible();
  await expect(phone.control("Skills", "tab")).toHaveCount(0);
  await phone.expectAccessible();

  await phone.tap("Literacy and numeracy");
  await expect(phone.text("No students yet")).toBeVisible();
  await expect(phone.control("Register")).toBeVisible();
});

test("Language switch", async ({ phone, page, server }) => {
  const { teacher, addGroup } = await createDistrict(server.admin);
  await addGroup({ name: "सूरजमुखी" });
  await phone.signIn(teacher);
  await phone.openSettings();
  await phone.tap("हिन्दी", "radio");

  // Only what people typed, and the name of the other language, may still be in Latin letters.
  const typed = /Test teacher|Test|GPS Khairabad|\S+@example\.org|http\S+|English|\bID\b/g;
  async function expectOnlyHindi(sign: string | RegExp) {
    await expect(phone.text(sign).first()).toBeVisible();
    expect((await page.locator("body").innerText()).replace(typed, "").match(/[a-z]+/gi)).toBeNull();
  }
  await expectOnlyHindi("सेटिंग");
  await phone.tap(/^बाकी और रद्द/);
  await expectOnlyHindi("कुछ भेजना बाकी नहीं है");
  await phone.home();
  await expectOnlyHindi("पढ़ना-लिखना और गणित");
  await phone.tab("पढ़ाई");
  await expectOnlyHindi("अभी कोई बच्चा नहीं जुड़ा है");
  await phone.tap("ग्रुप", "radio");
  await expectOnlyHindi(/प्रारंभिक/);

  await page.reload();
  await expectOnlyHindi("ट्यूटर");
  await expect(page.locator("html")).toHaveAttribute("lang", "hi");
  await expect.poll(async () => (await teacher.pull())[0].user.language).toBe("hi");
});

test("on a shared phone, the next user sees and sends nothing of the last one's", async ({
  phone,
  server,
}) => {
  const { admin, tutor, coordinator } = await createRunningBatch(server.admin, 5);
  const elsewhere = await admin.save("centers", { name: "Biswan", district: "Sitapur" });
  const other = await admin.invite("tutor", [{ centerId: elsewhere.id }]);

  await phone.signIn(tutor);
  await phone.tap("Engagement");
  await expect(phone.text("Rampur").first()).toBeVisible();
  await phone.home();
  await phone.cutApi();
  await markAllPresent(phone);
  await expect(phone.control("Saved")).toBeVisible();
  await phone.home();
  await expect(phone.badge).toContainText("5 pending");
  expect(await storedText(phone)).toContain("Child 1");
  await phone.signOut();
  expect((await storedText(phone)).match(/Child \d|Kamla|Rampur|"token"/)).toBeNull();

  await phone.goOnline();
  await phone.signIn(other);
  await expect(phone.badge).toContainText("0 pending");
  await expect(phone.text("Nothing here yet")).toBeVisible();
  await phone.sync();
  expect(await coordinator.synced("attendance")).toEqual([]);

  await phone.signOut();
  await phone.signIn(tutor);
  await expect(phone.badge).toContainText("0 pending");
  expect((await coordinator.synced("attendance")).map((mark) => mark.markedBy)).toEqual(
    Array(5).fill(tutor.id),
  );
});

test("with storage full, a roll does not say saved, and saves once there is room", async ({
  phone,
  page,
  server,
}) => {
  const { tutor } = await createRunningBatch(server.admin, 3);
  await phone.signIn(tutor);
  await page.evaluate(() => {
    for (let size = 2 ** 20, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler ${count++}`, "x".repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await markAllPresent(phone);
  await expect(phone.text(/storage is full/)).toBeVisible();
  await expect(phone.text(/^Saved/)).toHaveCount(0);
  expect(await tutor.synced("attendance")).toEqual([]);

  await page.evaluate(() => localStorage.removeItem("filler 0"));
  await phone.tap("Save");
  await expect.poll(async () => (await tutor.synced("attendance")).length).toBe(3);
});

test("a second tab says why it cannot open, and opens once the first has closed", async ({
  phone,
  page,
  server,
}) => {
  await phone.signIn(await server.admin.invite("tutor"));
  const second = await page.context().newPage();
  await second.goto(server.url);
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByTestId("sync-badge")).toContainText("Last synced");
});

test("reloading keeps unsent work, and finishes a sign-out that it cut short", async ({
  phone,
  page,
  server,
}) => {
  const { tutor } = await createRunningBatch(server.admin, 30);
  await phone.signIn(tutor);
  await phone.cutApi();
  await markAllPresent(phone);
  await expect(phone.control("Saved")).toBeVisible();
  for (let reloads = 0; reloads < 5; reloads += 1) {
    await page.reload();
    await expect(phone.badge).toContainText("30 pending");
  }

  await phone.openSettings();
  await phone.tap("Sign out");
  await phone.tap("Sign out anyway");
  await page.reload();
  await expect(phone.field("Email")).toBeVisible();
  expect(await storedText(phone)).not.toContain("Child 1");
});

test.describe("in the demo", () => {
  test.use({ demo: true });

  test("every role is in view at once, and one tap signs in", async ({ phone }) => {
    await phone.open();
    for (const role of ["Tutor", "Volunteer", "Coordinator", "Program director", "Admin"])
      await expect(phone.control(new RegExp(`^${role}`))).toBeInViewport({ ratio: 1 });
    await phone.tap(/^Program director/);
    await expect(phone.badge).toContainText("Last synced");
    await expect(phone.control("Engagement")).toBeInViewport();
  });
});
