// Every engagement screen and sheet, with the longest names allowed: nothing clips or overlaps, and axe passes.
// ALL_LOOKS=1 runs every width in both languages and themes. The pictures go to test-results/screens.
import { LIMITS } from "@field/core";
import { createRequire } from "node:module";
import { createDistrict, expect, test } from "./harness";
import { choosePeriod, part } from "./harness/engagement";
import { layoutFaults } from "./harness/layout";

const HEIGHTS = { 320: 640, 360: 740, 1280: 800 };
/** Tall enough to show a whole screen without scrolling. */
const UNROLLED = 2400;
// The app's files load as CommonJS.
const wordsIn = (language) =>
  createRequire(import.meta.url)(`../mobile/locales/${language}/engagement.ts`).engagement;
const WORDS = { en: wordsIn("en"), hi: wordsIn("hi") };
const LOOKS = process.env.ALL_LOOKS
  ? Object.keys(WORDS).flatMap((language) =>
      Object.keys(HEIGHTS).map((width) => ({ language, width: Number(width), themes: ["light", "dark"] })),
    )
  : [
      { language: "hi", width: 320, themes: ["dark"] },
      { language: "en", width: 1280, themes: ["light"] },
    ];

const fill = (text, length) => text.repeat(length).slice(0, length).trim();
const label = (text) => fill(text, LIMITS.labelLength);
const person = (text) => fill(text, LIMITS.nameLength);
const LONG_CENTERS = [
  label("A1 Rajkiya Kasturba Gandhi Balika Kaushal Vikas Kendra "),
  label("A2 राजकीय कस्तूरबा गांधी बालिका कौशल विकास केंद्र "),
  label("A3MuhammadabadGohnaWomensCentre"),
];

/** The first center has a falling batch with a missed week and a student slipping away, and raises most flags. */
async function createCenters(admin, count) {
  const names = Array.from({ length: count }, (_, at) => LONG_CENTERS[at] ?? `Center ${at + 1}`);
  const district = await createDistrict(admin, names);
  const { coordinator, centers, day, addBatch, enrol } = district;
  await admin.edit("centers", centers[0], { district: label("Sant Ravidas Nagar भदोही ") });
  const title = label("Advanced mobile phone repair और डिजिटल साक्षरता ");
  await coordinator.edit("skillClasses", district.skillClass, { title });
  await admin.call("PATCH", `/admin/users/${district.tutor.id}`, {
    name: person("Venkatanarasimha राजूवारी "),
    phone: "0000000001",
  });
  const students = await coordinator.saveAll(
    "students",
    ["Lakshminarayanan Subramaniam ", "श्रीलक्ष्मी चतुर्वेदी ", "Mohammedabdulrahman"].map((name) =>
      district.studentFields({
        name: person(name),
        guardianName: person("Kamaleshwari देवी "),
        guardianPhone: "0000000002",
      }),
    ),
  );
  const batch = await addBatch({ startDate: day(-90) });
  await enrol(batch, students, { enrolledOn: day(-90) });
  const days = Array.from({ length: 87 }, (_, at) => at - 90).filter((at) => at < -56 || at > -42);
  const marks = days.flatMap((at) =>
    students.map(({ id }, place) => ({
      batchId: batch.id,
      studentId: id,
      date: day(at),
      status:
        (place === 0 && at > -20) || (at + place) % 7 === 0 ? "absent" : at % 11 ? "present" : "excused",
    })),
  );
  await coordinator.saveAll("attendance", marks);
  const note = fill("The family is at the brick kiln until होली. ", 200);
  await coordinator.save("followUps", {
    batchId: batch.id,
    studentId: students[0].id,
    date: day(),
    outcome: "not_reached",
    note,
  });
  const ended = await addBatch({ startDate: day(-200), endDate: day(-100) });
  for (const [at, completion] of ["completed", "dropped", "in_progress"].entries())
    await enrol(ended, [students[at]], { completion, enrolledOn: day(-200) });
  for (const center of centers.slice(1, 40))
    await enrol(await addBatch({ centerId: center.id, tutorIds: [] }), students);
  return district;
}

/** Makes the counts as wide as a national program's. */
function inflateCounts(page) {
  const COUNT = /^(present|absent|excused|enrolled|girls|completed|dropped|slipping)$/;
  const inflate = (key, value) => (COUNT.test(key) && typeof value === "number" ? value * 11_111 : value);
  return page.route(/\/engagement\?/, async (route) => {
    const reply = await route.fetch();
    if (reply.status() !== 200) return route.fulfill({ response: reply });
    return route.fulfill({ json: JSON.parse(await reply.text(), inflate) });
  });
}

/** Opens the view in one look, and gives the function that checks what is on screen. */
async function open(phone, { language, width, themes }, count) {
  const { page } = phone;
  await page.setViewportSize({ width, height: HEIGHTS[width] });
  await phone.openSettings();
  await phone.tap(language === "hi" ? "हिन्दी" : "English", "radio");
  await phone.home();
  await phone.tap(new RegExp(`^${WORDS[language].title}$`));
  return async (screen) => {
    await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
    for (const height of [UNROLLED, HEIGHTS[width]]) {
      await page.setViewportSize({ width, height });
      for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme });
        const name = `${count}-${screen}-${height === UNROLLED ? "whole" : "top"}-${width}-${language}-${colorScheme}`;
        await phone.screenshot(name);
        await expect.soft
          .poll(() => page.evaluate(layoutFaults), { message: name, timeout: 2000 })
          .toEqual([]);
        if (height === UNROLLED) await phone.expectAccessible();
      }
    }
  };
}

const close = (phone) => phone.tap(/^(Close|बंद करें)$/);
const back = (phone) => phone.tap(/^(Back|वापस)$/);

async function checkFilters(phone, words, check) {
  await phone.tap(new RegExp(`^${words.filter.class}:`));
  await check("filter");
  await close(phone);
  await choosePeriod(phone, words.period.custom);
  await check("dates");
  await close(phone);
}

async function checkProgram(phone, words, check) {
  await expect(part(phone, "engagement-summary")).toBeVisible();
  await check("program");
  await phone.tap(words.trend.show);
  await check("program-trend");
  await phone.tap(words.trend.hide);
  for (const [sheet, button] of [
    ["missing", /^\d+( of |\/)\d+ (up to date|का डेटा पूरा)/],
    ["share", words.share.title],
    ["method", words.method.title],
    ["calls", /^\d+ (more|और)$/],
  ]) {
    if (sheet === "calls" && !(await phone.control(button).isVisible())) continue;
    await phone.tap(button);
    await check(sheet);
    await close(phone);
  }
}

async function checkSlipping(phone, words, check) {
  await phone.tap(/^[\d,]+ (students? slipping|स्टूडेंट लगातार)/);
  await expect(part(phone, "follow-up")).toBeVisible();
  await check("slipping");
  for (const [sheet, label] of [
    ["follow-up", words.followUp.addFor],
    ["follow-up-edit", words.followUp.editFor],
  ]) {
    const button = new RegExp(`^${label.split("{{")[0]}`);
    // Head office only reads follow-ups.
    if (!(await phone.control(button).isVisible())) continue;
    await phone.tap(button);
    await check(sheet);
    await close(phone);
  }
  await back(phone);
}

async function checkCenter(phone, words, check) {
  await phone.page.getByRole("searchbox").fill("A1");
  await part(phone, /^center-(card|row)$/, "A1").click();
  await expect(part(phone, "batch-card").first()).toBeVisible();
  await check("center");
  await phone.tap(words.center.trends, "radio");
  const spoken = new RegExp(`^A1 .*: .*\\d%.*\\. (${words.trend.program}|${words.reach.centers}): .*\\d%`);
  await expect(phone.control(spoken, "img")).toBeVisible();
  await check("center-trend");
  await phone.tap(words.center.batches, "radio");
  await part(phone, "batch-card").first().click();
  await expect(part(phone, "slipping-row")).toBeVisible();
  await check("batch");
  await back(phone);
  await back(phone);
}

/** The longest heading: a class and a range, with no network. */
async function checkNarrowed(phone, words, check) {
  const chooseClass = async (name) => {
    await phone.tap(new RegExp(`^${words.filter.class}:`));
    await phone.tap(name, "radio");
  };
  await choosePeriod(phone, words.period.last_30_days);
  await chooseClass(/^Advanced/);
  await expect(part(phone, "engagement-summary")).toBeVisible();
  await phone.goOffline();
  await phone.page.getByRole("searchbox").fill("nowhere");
  await check("narrowed-offline");
  await phone.goOnline();
  await chooseClass(words.filter.allClasses);
  await choosePeriod(phone, words.period.all_time);
}

for (const count of [0, 1, 500]) {
  test(`the engagement screens hold with ${count} centers`, async ({ phone, page, server }) => {
    test.setTimeout(LOOKS.length * 240_000);
    const district = count > 0 && (await createCenters(server.admin, count));
    if (count === 500) await inflateCounts(page);
    await phone.signIn(count === 1 ? district.coordinator : await server.admin.invite("director"));
    for (const look of LOOKS) {
      const words = WORDS[look.language];
      const check = await open(phone, look, count);
      if (count === 0) {
        await expect(phone.text(words.centers.none)).toBeVisible();
        await check("program");
      } else {
        await checkProgram(phone, words, check);
        await checkSlipping(phone, words, check);
        await checkCenter(phone, words, check);
        await checkNarrowed(phone, words, check);
      }
      await checkFilters(phone, words, check);
    }
  });
}
