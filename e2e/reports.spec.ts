import { execFileSync } from "node:child_process";
import { CAST } from "../server/src/demo/cast";
import { expect, test } from "./harness";
import { layoutFaults } from "./harness/layout";

test.use({ demo: true });

const MARKUP = '<img src="x" onerror="alert(1)"> & Sons';

/** Taps the button, and prints the page that it sends to the browser's dialog. Gives what the PDF holds. */
async function print(phone, button: string, name: string) {
  const sent = await phone.page.evaluateHandle(() => ({
    page: new Promise((resolve) => {
      const listen = ({ target }) => {
        if (target instanceof HTMLIFrameElement)
          target.contentWindow.onbeforeprint = () => resolve(target.srcdoc);
      };
      document.addEventListener("load", listen, { capture: true });
    }),
  }));
  await phone.tap(button);
  const paper = await phone.page.context().newPage();
  await paper.setContent(await sent.evaluate(({ page }) => page));
  const path = `test-results/screens/${name}.pdf`;
  await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();
  const read = (tool: string, ...args: string[]) => execFileSync(tool, args, { encoding: "utf8" });
  const info = read("pdfinfo", path);
  expect(info).toMatch(/Page size:.*\(A4\)/);
  return {
    pages: Number(/Pages: +(\d+)/.exec(info)[1]),
    text: read("pdftotext", "-raw", path, "-").replace(/\s+/g, " "),
    fonts: read("pdffonts", path),
  };
}

/** Answers as if every center and district had `copies` of itself. */
async function multiplyCenters(page, copies: number) {
  const many = (rows, change) =>
    rows.flatMap((row) => Array.from({ length: copies }, (_, at) => ({ ...row, ...change(row, at + 1) })));
  const inDistrict = ({ district }, at) => ({ district: `${district} ${Math.ceil(at / 5)}` });
  const center = ({ centerId }, at) => ({ centerId: `${centerId}-${at}` });
  const scaled = (counts, by) => ({
    children: counts.children * by,
    girls: counts.girls * by,
    boys: counts.boys * by,
  });
  await page.route(/\/(engagement|reports\/children)\?/, async (route) => {
    const real = await (
      await route.fetch({ headers: { ...route.request().headers(), "if-none-match": "" } })
    ).json();
    const json = Array.isArray(real)
      ? many(real, (row, at) => ({
          ...center(row, at),
          ...inDistrict(row, at),
          name: `${row.name} no. ${at}`,
        }))
      : {
          total: scaled(real.total, copies),
          districts: many(real.districts, (row, at) => ({ ...inDistrict(row, at), ...scaled(row, 5) })),
          centers: many(real.centers, center),
        };
    await route.fulfill({ json });
  });
}

test("A director prints the funder's report on A4 in both languages, for 12 centers and for 300", async ({
  phone,
  server,
}) => {
  const centers = await server.admin.synced("centers");
  await server.admin.edit("centers", centers[0], { name: MARKUP });
  const programId = server.admin.rows("programs").find(({ code }) => code === "skills").id;
  const { total } = await server.admin.get("/reports/children", { programId });

  await phone.signIn(CAST.director.email);
  await phone.tap(/^Engagement/);
  await phone.tap("Share report");
  await phone.tap(/^Funder's report/);
  await expect(phone.text(`${total.children.toLocaleString("en-IN")} children`)).toBeVisible();
  expect(await phone.page.evaluate(layoutFaults)).toEqual([]);
  await phone.expectAccessible();

  const english = await print(phone, "Make the PDF", "funder-en");
  expect(english.pages).toBeLessThanOrEqual(2);
  for (const { name } of [{ name: MARKUP }, ...centers.slice(1)]) expect(english.text).toContain(name);

  await phone.tap("हिन्दी", "radio");
  const hindi = await print(phone, "Make the PDF", "funder-hi");
  expect(hindi.pages).toBeLessThanOrEqual(2);
  expect(hindi.text).toContain("बच्चों ने हिस्सा लिया");
  expect(hindi.fonts).toContain("Devanagari");

  await multiplyCenters(phone.page, 25);
  await phone.choose("Period", "Last 30 days");
  await expect(phone.text(/^300 centers/)).toBeVisible();
  await phone.tap("English", "radio");
  const long = await print(phone, "Make the PDF", "funder-300");
  expect(long.text.match(/no\. \d+/g)).toHaveLength(300);
});
