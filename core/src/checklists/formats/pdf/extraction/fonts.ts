import type { PdfFont } from '@chockmark/core/checklists/formats/pdf/pdfPage';
import { OPS, type PDFOperatorList, type PDFPageProxy } from 'unpdf/pdfjs';

export interface Font extends PdfFont {
  /** Em per unit of glyph width. */
  widthScale: number;
  isPictorial: boolean;
}

export interface Glyph {
  unicode: string;
  width: number;
  isSpace: boolean;
}

/** macOS maps Office's ligatures and bullets to arbitrary characters. No letter of the font has their widths. */
const TEXTS_BY_FONT_AND_WIDTH: Readonly<Record<string, Readonly<Record<number, string>>>> = {
  Calibri: { 557: 'ti', 616: 'ft', 634: 'tt' },
  Symbol: { 460: '•' },
  CalibriBold: { 585: 'ti', 636: 'ft', 656: 'tt' },
};

/** Returns the fonts that `operators` select, by id. */
export async function loadFonts(
  page: PDFPageProxy,
  { fnArray, argsArray }: PDFOperatorList,
): Promise<Map<string, Font>> {
  const fonts = new Map<string, Font>();
  for (let index = 0; index < fnArray.length; index++) {
    if (fnArray[index] !== OPS.setFont) continue;
    const [id] = argsArray[index] as [string];
    if (fonts.has(id)) continue;
    const { name = id, fontMatrix } = await new Promise<{ name?: string; fontMatrix?: number[] }>((resolve) =>
      page.commonObjs.get(id, resolve),
    );
    fonts.set(id, {
      id,
      name: name.replace(/^[A-Z]{6}\+/, '').replace(/PS|MT|[\s,-]/g, ''),
      isBold: /bold|black|heavy|demi|-medi$|BX\d/i.test(name),
      isItalic: /ital|obli|-It$/i.test(name),
      isPictorial: /dings|dingbat|awesome/i.test(name),
      widthScale: fontMatrix?.[0] ?? 0.001,
    });
  }
  return fonts;
}

export function getGlyphText({ unicode, width }: Glyph, font: Font): string {
  if (font.isPictorial && unicode !== ' ') return '▪';
  return TEXTS_BY_FONT_AND_WIDTH[font.name]?.[Math.round(width)] ?? unicode;
}
