// The pictures and tables of the funder's page.
import { completionPct } from "@field/core";
import type { TFunction } from "i18next";
import type { Format } from "@/locales/format";
import { html, type Html } from "./html";
import type { ReportLine } from "./funderTotals";

/** The page's language need not be the app's. */
export interface PageLanguage {
  t: TFunction;
  format: Format;
}

export const bar = (pct: number | null): Html =>
  html`<div class="bar"><div style="width: ${pct ?? 0}%"></div></div>`;

const CHART = { width: 690, top: 8, plot: 84, left: 34, foot: 20 };

/** A week with no figure is a gap in the line. */
export function trendChart(weeks: readonly { label: string; pct: number | null }[]): Html {
  const { width, top, plot, left, foot } = CHART;
  const y = (pct: number): number => top + plot * (1 - pct / 100);
  const x = (week: number): number => left + ((week + 0.5) * (width - left)) / weeks.length;
  const points = weeks.map(({ pct }, week) => (pct === null ? null : { pct, x: x(week), y: y(pct) }));
  const runs = points.flatMap((point, start) => {
    if (!point || points[start - 1]) return [];
    const gap = points.indexOf(null, start);
    const run = points.slice(start, gap < 0 ? undefined : gap).filter((each) => each !== null);
    const line = run.map((each) => `${each.x},${each.y}`).join(" ");
    return { line, area: `${point.x},${y(0)} ${line} ${x(start + run.length - 1)},${y(0)}` };
  });
  return html`<svg viewBox="0 0 ${width} ${top + plot + foot}" text-anchor="middle">
    ${runs.map(({ area }) => html`<polygon class="area" points="${area}" />`)}
    ${[0, 50, 100].map(
      (pct) =>
        html`<line class="rule" x1="${left}" x2="${width}" y1="${y(pct)}" y2="${y(pct)}" />
          <text x="${left - 5}" y="${y(pct) + 3}" text-anchor="end">${pct}%</text>`,
    )}
    ${runs.map(({ line }) => html`<polyline class="line" points="${line}" />`)}
    ${points.map(
      (point) =>
        point &&
        html`<circle class="dot" cx="${point.x}" cy="${point.y}" r="3.5" />
          <text class="value" x="${point.x}" y="${point.y + (point.pct > 25 ? 15 : -7)}">${point.pct}</text>`,
    )}
    ${weeks.map(({ label }, week) => week % 2 === 0 && html`<text x="${x(week)}" y="${y(0) + 15}">${label}</text>`)}
  </svg>`;
}

export interface TableLine extends ReportLine {
  look?: "district" | "center" | "total";
}

/** Each column's share of the width, after the names'. */
const COLUMNS = {
  children: 9,
  girls: 9,
  boys: 8,
  enrolled: 11,
  attendance: 15,
  completion: 11,
  finished: 11,
};

export function figuresTable(place: string, lines: readonly TableLine[], { t, format }: PageLanguage): Html {
  const { count } = format;
  // One decimal throughout, so that a column's figures line up.
  const percent = (pct: number | null): string => (pct === null ? "—" : `${pct.toFixed(1)}%`);
  const columns = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  const row = ({ name, look, children, girls, boys, figures }: TableLine): Html =>
    html`<tr class="${look}">
      <th>${name}</th>
      ${[children, girls, boys, figures.enrolled].map((value) => html`<td>${count(value)}</td>`)}
      <td>${bar(figures.avgAttendancePct)}${percent(figures.avgAttendancePct)}</td>
      <td>${percent(figures.completionPct)}</td>
      <td>${percent(completionPct(figures.finished))}</td>
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        <th>${place}</th>
        ${columns.map((column) => html`<th style="width: ${COLUMNS[column]}%">${t(`reports.page.columns.${column}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${lines.map(row)}
    </tbody>
  </table>`;
}
