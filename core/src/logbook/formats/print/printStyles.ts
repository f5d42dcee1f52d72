/** A4 landscape in points. */
export const LOGBOOK_PAGE_SIZE = { width: 842, height: 595, margin: 22 } as const;

export const TABLE_WIDTH_MM = 280;
export const FONT_SIZE_MM = 2.4;
export const LINE_HEIGHT_MM = 2.9;
/** Horizontal padding and border of a cell. */
export const CELL_INSET_MM = 1.1;
/** Vertical padding and border of a row. */
export const ROW_INSET_MM = 1.1;
export const MIN_ROW_LINE_COUNT = 2;
/** Height that remains for flight rows after the title, the table head, the totals and the footer. */
export const ROW_AREA_HEIGHT_MM = 139;

/** The minimum width makes an engine that prints larger, such as WebKit, shrink the page to fit. */
export const PRINT_STYLES = `
@page { size: A4 landscape; margin: ${LOGBOOK_PAGE_SIZE.margin}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { min-width: ${LOGBOOK_PAGE_SIZE.width - 2 * LOGBOOK_PAGE_SIZE.margin - 1}pt; -webkit-text-size-adjust: none; }
body { margin: 0 0.5mm; color: #000; font: ${FONT_SIZE_MM}mm/${LINE_HEIGHT_MM}mm Helvetica, Arial, Roboto, sans-serif; }
section + section { page-break-before: always; }
header, footer { display: flex; justify-content: space-between; gap: 10mm; }
header { align-items: baseline; height: 7mm; font-size: 2.8mm; line-height: 5mm; }
header div { white-space: nowrap; }
.holder { overflow: hidden; text-overflow: ellipsis; }
.holder b { display: inline-block; min-width: 30mm; margin-right: 4mm; }
.holder b:empty { width: 45mm; border-bottom: 0.2mm solid #000; }
h1 { display: inline; margin: 0 3mm 0 0; font-size: 4.2mm; }
h2 { margin: 3mm 0 0; font-size: inherit; page-break-after: avoid; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; border: 0.3mm solid #000; }
tr { page-break-inside: avoid; }
th, td { padding: 0.35mm 0.15em; border: 0.15mm solid #777; text-align: center; overflow-wrap: anywhere; }
thead th { height: 6.6mm; background: #e9ecef; font-size: 0.88em; overflow-wrap: normal; }
thead tr + tr th { font-weight: normal; }
tbody td { height: ${MIN_ROW_LINE_COUNT * LINE_HEIGHT_MM + ROW_INSET_MM}mm; }
tbody td:last-child { text-align: left; }
tfoot { border-top: 0.5mm solid #000; }
tfoot th { padding-right: 2mm; text-align: right; font-weight: inherit; }
tfoot td { height: 5mm; padding: 0; white-space: nowrap; }
tfoot .long { font-size: 0.82em; }
tfoot tr:last-child { background: #e9ecef; font-weight: bold; }
footer { margin-top: 2mm; }
.signature { flex: none; width: 80mm; height: 11mm; border-bottom: 0.2mm solid #000; }
.notes { font-size: 2.8mm; line-height: 3.8mm; }
.notes p { max-width: 190mm; white-space: pre-wrap; overflow-wrap: anywhere; }
`;
