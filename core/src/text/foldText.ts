/** Returns `text` in lower case and without accents, for comparison: `Décollage` becomes `decollage`. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Hermes implements normalize() with a platform call, which ASCII text does not need.
  if (!/[^ -~]/.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}
