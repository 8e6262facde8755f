import { palettes } from "@/contexts/tokens";
import { Html } from "./html";

const { ink, muted, line, raised, card, accent, accentText, accentTint } = palettes.light;

// An old Android WebView prints this, so it keeps to tables and plain flex boxes.
export const PAGE_STYLE = new Html(`<style>
@page { size: A4; margin: 14mm 14mm 16mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${muted} } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 9pt/1.5 system-ui, sans-serif; color: ${ink}; overflow-wrap: break-word }
h1 { font-size: 22pt; line-height: 1.35 }
h2 { font-size: 11.5pt; margin: 13pt 0 3pt; page-break-after: avoid }
h3 { font-size: 9pt }
.period { font-size: 13pt; font-weight: 600; color: ${accentText} }
.muted { color: ${muted}; font-weight: 400 }
.lead { margin-top: 7pt; font-size: 10.5pt }
.whole { page-break-inside: avoid }
.cards { display: flex; margin-top: 10pt }
.card { flex: 1 1 auto; min-width: 0; padding: 9pt 10pt; border: 1px solid ${line}; border-radius: 9pt }
.card + .card { margin-left: 7pt }
.card:first-child { background: ${accentTint}; border-color: ${accentTint} }
.card p { font-size: 8pt }
.card .figure { font-size: 22pt; line-height: 1.3; font-weight: 700 }
.bar { height: 4pt; margin: 1pt 0 5pt; border-radius: 2pt; background: ${raised}; overflow: hidden }
.bar div { height: 100%; background: ${accent} }
svg { display: block; width: 100%; font-size: 10px; fill: ${muted} }
svg .rule { stroke: ${line} }
svg .area { fill: ${accentTint} }
svg .line { fill: none; stroke: ${accent}; stroke-width: 2.5; stroke-linejoin: round }
svg .dot { fill: ${accent} }
svg .value { fill: ${ink}; font-weight: 600 }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt }
th, td { padding: 1.5pt 4pt; text-align: right; border-bottom: 1px solid ${card} }
th:first-child { text-align: left }
thead th { color: ${muted}; font-size: 7.5pt; line-height: 1.35; vertical-align: bottom; border-bottom-color: ${muted} }
tr { page-break-inside: avoid }
tbody th { font-weight: inherit }
.center th { padding-left: 13pt }
.district { font-weight: 700; background: ${card}; page-break-after: avoid }
.total { font-weight: 700; background: ${accentTint}; page-break-before: avoid }
td .bar { float: left; width: 42%; margin: 4.5pt 0 0 8pt }
.annex { page-break-before: always }
.note { margin-top: 4pt; font-size: 8pt }
.method { margin-top: 5pt }
ul { padding-left: 14pt }
footer { margin-top: 14pt; padding-top: 6pt; border-top: 1px solid ${line}; font-size: 8pt }
</style>`);
