// The funder's report, as a page to print on A4. It names centers and districts, and never a person.
import {
  attendancePct,
  completionPct,
  isHeadOffice,
  percent,
  settlingOf,
  trendMondays,
  weeklyPct,
  type Day,
  type DayRange,
  type Language,
  type Program,
  type Role,
} from "@field/core";
import { formatIn, inOneLine } from "@/locales/format";
import { i18n } from "@/locales/i18n";
import type { FunderFigures } from "@/queries/reports";
import { html, type Html } from "./html";
import { funderTotals, type FunderTotals } from "./funderTotals";
import { bar, figuresTable, trendChart, type PageLanguage, type TableLine } from "./pageParts";
import { PAGE_STYLE } from "./pageStyle";

export interface FunderReport extends FunderFigures {
  program: Program;
  classTitle: string | undefined;
  /** Null is all time. */
  range: DayRange | null;
  /** Of the user whose reach it covers. */
  role: Role;
  countedOn: Day;
}

type Page = FunderReport & FunderTotals & PageLanguage;

/** With more centers than this, districts get a table of their own, and the centers follow the method. */
const MOST_CENTERS_UP_FRONT = 40;

function headline({ total, range, t, format }: Page): Html {
  const { figures } = total;
  const { count } = format;
  const card = (title: string, figure: string, pct: number | null, notes: (string | false)[]): Html =>
    html`<div class="card">
      <h3>${title}</h3>
      <p class="figure">${figure}</p>
      ${bar(pct)} ${notes.map((note) => note && html`<p>${note}</p>`)}
    </div>`;
  const girlsPct = percent(total.girls, total.children);
  const [recent, before, finished] = [
    attendancePct(figures.latest),
    attendancePct(figures.previous),
    completionPct(figures.finished),
  ];
  const stayed = figures.enrolled - figures.dropped;
  const comparison = range
    ? before !== null && t("reports.page.before", { pct: format.percent(before) })
    : recent !== null && t("reports.page.recent", { pct: format.percent(recent) });
  const lead = [
    t("reports.page.lead.children", { count: total.children, children: count(total.children) }),
    figures.avgAttendancePct !== null &&
      t("reports.page.lead.attendance", { pct: format.percent(figures.avgAttendancePct) }),
    finished !== null && t("reports.page.lead.finished", { pct: format.percent(finished) }),
  ];
  return html`<p class="lead">${lead.filter(Boolean).join(" ")}</p>
    <div class="cards">
      ${card(t("reports.page.children"), count(total.children), girlsPct, [
        t("reports.page.girls", { girls: count(total.girls), pct: format.percent(girlsPct) }),
        t("reports.page.boys", { boys: count(total.boys) }),
      ])}
      ${card(t("reports.page.columns.enrolled"), count(figures.enrolled), percent(stayed, figures.enrolled), [
        t("reports.page.stayed", { stayed: count(stayed) }),
        t("reports.page.dropped", { dropped: count(figures.dropped) }),
      ])}
      ${card(t("engagement.attendance"), format.percent(figures.avgAttendancePct), figures.avgAttendancePct, [
        t("reports.page.present", {
          present: count(figures.present),
          times: count(figures.present + figures.absent),
        }),
        comparison,
      ])}
      ${card(t("engagement.completion"), format.percent(figures.completionPct), figures.completionPct, [
        t("reports.page.completed", { completed: count(figures.completed), stayed: count(stayed) }),
        finished === null
          ? t("reports.page.noneFinished")
          : t("reports.page.finished", { pct: format.percent(finished) }),
      ])}
    </div>`;
}

function trend({ entries, range, countedOn, t, format }: Page): Html | null {
  const values = weeklyPct(entries);
  if (values.every((pct) => pct === null)) return null;
  const weeks = trendMondays(range, countedOn).map((monday, at) => ({
    label: format.date(monday),
    pct: values[at] ?? null,
  }));
  return html`<section class="whole">
    <h2>
      ${t("reports.page.trend")}
      <span class="muted">· ${t("reports.page.weeks", { weeks: weeks.length })}</span>
    </h2>
    ${trendChart(weeks)}
  </section>`;
}

function placesTable(page: Page, by: "district" | "center"): Html {
  const { districts, total, t } = page;
  const lines = districts.flatMap((district): TableLine[] =>
    by === "district"
      ? [district]
      : [
          { ...district, look: "district" },
          ...district.centers.map((center): TableLine => ({ ...center, look: "center" })),
        ],
  );
  return html`<h2>${t(`reports.page.by.${by}`)}</h2>
    ${figuresTable(t(`reports.page.place.${by}`), [...lines, { ...total, name: t("reports.page.total"), look: "total" }], page)}
    <p class="note muted">${t("reports.page.countedOnce")}</p>`;
}

function mayStillMove({ entries, range, countedOn, behindCount, t, format }: Page): Html {
  const settling = range && settlingOf(range, countedOn, entries);
  const notes = (
    settling
      ? [
          settling.markableUntil &&
            t("reports.page.change.markable", { date: format.fullDate(settling.markableUntil) }),
          settling.batches > 0 && t("reports.page.change.batches", { count: settling.batches }),
          settling.statuses > 0 && t("reports.page.change.results", { count: settling.statuses }),
        ]
      : [
          t("reports.page.change.running"),
          behindCount > 0 && t("reports.page.change.behind", { count: behindCount }),
        ]
  ).filter(Boolean);
  return html`<section class="whole">
    <h2>${t("reports.page.change.title")}</h2>
    ${notes.length === 0 && html`<p>${t("reports.page.change.nothing")}</p>`}
    <ul>
      ${notes.map((note) => html`<li>${note}</li>`)}
    </ul>
  </section>`;
}

function method({ t }: Page): Html {
  const terms = ["children", "enrolled", "attendance", "completion", "finished"] as const;
  return html`<section class="whole">
    <h2>${t("reports.page.method.title")}</h2>
    <p>${t("reports.page.method.source")}</p>
    ${terms.map(
      (term) =>
        html`<p class="method">
          <b>${t(`reports.page.columns.${term}`)}:</b> ${t(`reports.page.method.${term}`)}
        </p>`,
    )}
    <p class="method">${t("reports.page.method.totals")}</p>
  </section>`;
}

export function funderPage(report: FunderReport, language: Language): string {
  const [t, format] = [i18n.getFixedT(language), formatIn(language)];
  const page: Page = { ...report, ...funderTotals(report), t, format };
  const { program, classTitle, range, role, countedOn, centerCount, districts } = page;
  const title = format.label(program);
  const date = format.fullDate(countedOn);
  const period = range ? format.range(range) : t("reports.page.upTo", { date });
  const covers = inOneLine([
    classTitle,
    t("reports.page.centers", { count: centerCount }),
    t("reports.page.districts", { count: districts.length }),
    !isHeadOffice(role) && t("reports.page.partial"),
  ]);
  const isLong = centerCount > MOST_CENTERS_UP_FRONT;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}, ${period}</title>
        ${PAGE_STYLE}
      </head>
      <body>
        <h1>${title}</h1>
        <p class="period">${period}</p>
        <p class="muted">${covers}</p>
        ${headline(page)} ${trend(page)} ${placesTable(page, isLong ? "district" : "center")}
        ${mayStillMove(page)} ${method(page)}

        <footer class="muted">${t("reports.page.footer", { date })}</footer>
        ${isLong && html`<section class="annex">${placesTable(page, "center")}</section>`}
      </body>
    </html>`.markup;
}
