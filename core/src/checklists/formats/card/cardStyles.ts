import {
  CARD_METRICS as metrics,
  CARD_PAGE_SIZE,
  CARD_TEXT_COLORS as colors,
  COLUMN_HEIGHT_PT,
  MIN_LEADER_WIDTH_PT,
} from './cardMetrics';

/**
 * Nothing has a fixed height or hides overflow, so an underestimated column grows and loses no item.
 * The minimum width makes an engine that prints larger, such as WebKit, shrink the page to fit.
 */
export const CARD_STYLES = `
@page { size: A5 portrait; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { min-width: ${CARD_PAGE_SIZE.width - 1}pt; }
body {
  font: ${metrics.fontSize}pt/${metrics.lineHeight}pt Helvetica, Arial, Roboto, sans-serif;
  color: #444; overflow-wrap: anywhere; font-variant-ligatures: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
.page { --accent: #14284b; --tint: #dde4ef; padding: ${metrics.pageMargin}pt ${metrics.pageMargin}pt 0; }
.page + .page { page-break-before: always; }
.page.emergency { --accent: #c0111f; --tint: #fbe0e0; }
header {
  display: flex; align-items: center; gap: 7pt; min-height: ${metrics.headerHeight}pt; padding-bottom: 5pt;
  color: var(--accent);
  background: linear-gradient(var(--accent), var(--accent)) bottom / 100% 1.5pt no-repeat;
}
.emergency header {
  background: repeating-linear-gradient(135deg, var(--accent) 0 6pt, #fff 6pt 12pt) bottom / 100% 5pt no-repeat;
}
h1 { font-size: 17pt; line-height: 20pt; }
header span { flex: 1; font-size: 9pt; color: #444; }
header strong { font-size: 11pt; letter-spacing: 0.6pt; text-transform: uppercase; white-space: nowrap; }
.columns { display: flex; gap: ${metrics.columnGap}pt; min-height: ${COLUMN_HEIGHT_PT}pt; }
.column { flex: 1; min-width: 0; }
article { margin-top: ${metrics.blockGap}pt; border: ${metrics.blockBorder}pt solid var(--accent); }
h2 {
  padding: ${metrics.titlePadding}pt ${metrics.horizontalPadding}pt;
  font-size: inherit; color: ${colors.title}; background: var(--accent);
}
h2 .label { padding: 0 2pt; font-weight: normal; background: var(--tint); }
.phase { font-weight: normal; font-style: italic; color: ${colors.phase}; }
li { display: flex; flex-wrap: wrap; color: ${colors.challenge}; padding: ${metrics.itemPadding}pt ${metrics.horizontalPadding}pt; }
.check:nth-child(even) { background: #f3f4f6; }
.response { display: flex; flex: 1 1 auto; font-weight: bold; text-align: right; color: ${colors.response}; }
.response::before {
  content: ''; flex: 1 0 ${MIN_LEADER_WIDTH_PT / 2}pt; height: ${metrics.fontSize}pt; margin: 0 ${MIN_LEADER_WIDTH_PT / 4}pt;
  border-bottom: 0.75pt dotted #555;
}
.heading { font-weight: bold; color: ${colors.heading}; background: var(--tint); }
.note { font-style: italic; color: ${colors.note}; }
.warning { font-weight: bold; color: ${colors.warning}; background: #ffeeb0; }
.warning .label { text-decoration: underline; }
.link .response { color: ${colors.link}; }
.label { color: ${colors.label}; }
.star { line-height: 0; color: ${colors.star}; }
footer {
  display: flex; justify-content: space-between; align-items: flex-end;
  min-height: ${metrics.footerHeight}pt; font-size: 6.5pt;
}
`;
