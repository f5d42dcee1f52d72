export interface ChallengeAndResponse {
  challenge: string;
  response: string;
}

/** Full stop, middle dots, bullet, leader characters, ellipses and underscore, but not the decimal point of ` .25`. */
const DOT = '(?:[·∙•․‥…⋯_]|(?<!\\.\\. |[^.] )\\.|\\.(?!\\d))';
export const LONG_LEADER = `(?:${DOT} ?){4,}|(?:[…⋯‥] ?){2,}${DOT}*|(?:[-–—] ?){3,}(?!\\d)`;

/**
 * Separators in order of precedence. Within one pattern the leftmost match applies, because a response
 * contains punctuation more often than a challenge does: `Flaps: 0 - 10`, `Airspeed - Vy: 74`.
 */
const SEPARATOR_PATTERNS = [
  new RegExp(`\\t|${LONG_LEADER}`),
  /-{2,}>?| {3,}| : /,
  new RegExp(
    `(?:${DOT} ?){2,}|[…⋯‥]${DOT}*|—|→|[-=]>| [=|] |:(?!\\d)|(?<!\\d):|(?<!\\d) [-–−] | [-–−] (?!\\d)`,
  ),
  / [-–−·] | > (?!\d)| {2}| [-–](?=[A-Za-z])|[-–] (?=[A-Z\d])|(?<=[a-z]{3})[-–](?=[A-Z]{2}[^a-z]*$)/,
];

/** What remains of a combined separator, as in `Fuel: .... BOTH` and `Fuel    - BOTH`. A minus sign stays. */
const CHALLENGE_RESIDUE_PATTERN = new RegExp(`(?:\\s|[-–—:]|${DOT})`);
const RESPONSE_RESIDUE_PATTERN = new RegExp(`^(?:\\s|[:—…→]|[-=]>|[-–=.](?=\\s)|-{2,}|${DOT}{2,})+`);
const LONG_LEADER_PATTERN = new RegExp(LONG_LEADER);

/** Splits `text` at its separator. Returns null if it has none; one side may be empty. */
export function splitChallenge(text: string): ChallengeAndResponse | null {
  const maskedText = text.replace(/\([^()]*\)/g, (parenthesis) => '#'.repeat(parenthesis.length));
  let partialSplit: ChallengeAndResponse | null = null;
  for (const pattern of SEPARATOR_PATTERNS) {
    const match = pattern.exec(maskedText);
    if (!match) continue;
    const challenge = trimChallenge(text.slice(0, match.index));
    const response = text.slice(match.index + match[0].length).replace(RESPONSE_RESIDUE_PATTERN, '');
    const split = { challenge: collapseWhitespace(challenge), response: collapseWhitespace(response) };
    if (split.challenge !== '' && split.response !== '') return split;
    partialSplit ??= split;
  }
  return partialSplit;
}

export function hasLongLeader(text: string): boolean {
  return LONG_LEADER_PATTERN.test(text);
}

/** Returns whether `text` spans two printed columns: `Fuel .... BOTH      Flaps .... UP`. */
export function hasAdjacentItems(text: string): boolean {
  const segments = text
    .split(LONG_LEADER_PATTERN)
    .map((segment) => segment.trim())
    .filter(Boolean);
  return segments.slice(1, -1).some((segment) => /\s/.test(segment));
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function trimChallenge(challenge: string): string {
  let length = challenge.length;
  while (length > 0 && CHALLENGE_RESIDUE_PATTERN.test(challenge.charAt(length - 1))) length--;
  return challenge.slice(0, length);
}
