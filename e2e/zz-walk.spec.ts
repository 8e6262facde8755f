import { test, expect } from "./harness";
test.use({ demo: true });
const mk = (phone, name) => {
  let n = 10;
  return async (label, f) => {
    try {
      await f();
    } catch (e) {
      console.log("FAILED", name, label, e.message.slice(0, 300));
    }
    await phone.page.waitForTimeout(700);
    await phone.screenshot(`w${name}-${n++}`);
  };
};
const wheel = async (p) => {
  await p.page.mouse.move(150, 500);
  await p.page.mouse.wheel(0, 600);
};
test("walk tutor", async ({ phone: p, page, server }) => {
  test.setTimeout(400000);
  page.setDefaultTimeout(10000);
  const s = mk(p, "t");
  await s("home", () => p.signIn("tutor@example.org"));
  await s("students", () => p.tab("Literacy"));
  await s("report", async () => {
    await page.getByRole("searchbox").fill("aman raj");
    await p.tap(/^Aman Rajput/);
  });
  await s("report2", () => wheel(p));
  await s("assess", () => p.tap("Record level assessment"));
  await s("register", async () => {
    await p.home();
    await p.tab("Literacy");
    await p.tap("Register student");
    await p.field("Name").fill("A");
    await p.field("Date of birth").fill("2001-01-01");
    await p.field("Grade").fill("13");
    await p.tap("Save");
  });
  await s("groups", async () => {
    await p.tap("Back");
    await p.tap("Leave");
    await p.tap("Groups", "radio");
  });
  await s("group", () => p.tap(/Sunflowers/));
  await s("greport", () => p.tap("Progress report"));
  await s("roll", async () => {
    await p.tap("Back");
    await p.tap("Mark attendance");
    for (let i = 0; i < 7; i++) await p.tap("Previous day");
    await p
      .control("Previous day")
      .click({ timeout: 1500 })
      .catch(() => console.log("prev disabled at -7"));
  });
  await s("skills", async () => {
    await p.home();
    await p.tab("Skills");
  });
  await s("batch", () => p.tap(/Khairabad/));
  await s("more", async () => {
    await p.home();
    await p.tab("More");
  });
  await s("settings", () => p.openSettings());
  await s("disabled", async () => {
    const a = await server.as("admin@example.org");
    const u = (await a.synced("users")).find((u) => u.email === "tutor@example.org");
    await a.call("PATCH", `/admin/users/${u.id}`, { status: "disabled" });
    await p.tap("Sync now");
    await expect(p.field("Email")).toBeVisible();
  });
});
test("walk others", async ({ newPhone }) => {
  test.setTimeout(400000);
  let p = await newPhone();
  const holder = {
    get page() {
      return p.page;
    },
    screenshot: (n) => p.screenshot(n),
  };
  const s = mk(holder, "o");
  await s("vhome", () => p.signIn("volunteer@example.org"));
  await s("vstudents", () => p.tab("Literacy"));
  await s("vgroup", async () => {
    await p.tap("Groups", "radio");
    await p.tap(/Sunflowers/);
  });
  await s("vmore", async () => {
    await p.home();
    await p.tab("More");
  });
  await p.page.close();
  p = await newPhone();
  await s("chome", () => p.signIn("coordinator@example.org"));
  await s("cgroup", async () => {
    await p.tab("Literacy");
    await p.tap("Groups", "radio");
    await p.tap(/Sunflowers/);
  });
  await s("cmove", () => p.tap(/^Move or remove/));
  await s("csuggest", async () => {
    await p.tap("Close");
    await p.tap("Suggest");
  });
  await s("cskills", async () => {
    await p.home();
    await p.tab("Skills");
  });
  await s("cdash", async () => {
    await p.tab("More");
    await p.tap(/^Dashboard/);
    await p.tap("Last 30 days", "radio");
  });
  await p.page.close();
  p = await newPhone();
  await s("dhome", () => p.signIn("director@example.org"));
  await s("dstudents", async () => {
    await p.tab("Literacy");
    await p.choose("School", /Primary School Khairabad/);
  });
  await s("dreport", async () => {
    await p.tap("Groups", "radio");
    await p.tap(/Sunflowers/);
    await p.tap("Progress report");
  });
  await s("dbatch", async () => {
    await p.home();
    await p.tab("Skills");
    await p.tap(/Biswan/);
  });
  await s("dmeta", async () => {
    await p.home();
    await p.tab("More");
    await p.tap(/^Programs/);
  });
});
