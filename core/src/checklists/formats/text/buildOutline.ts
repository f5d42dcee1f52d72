import { CHECKLIST_LIMITS } from '@chockmark/core/checklists/checklist';
import type { ParsedChecklist } from '@chockmark/core/checklists/formats/checklistImport';
import { isEmergencyCategory, recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';

import { markTitles } from './markTitles';
import { getMarkerNumber, isNextNumber, type TextLine } from './parseLine';
import { PAGE_HEADER_PATTERN } from './scanLines';

interface Section extends ParsedChecklist {
  titleLevel: number;
}

interface Group {
  title: string;
  /** A title of this level or a more prominent one ends the group. */
  closingLevel: number;
}

const CONDITION_PATTERN = /^(?:if|when|once|otherwise|wenn|falls|si)\b/i;
const CIRCUMSTANCE_PATTERN = /^(?:during|on|in|beim?|im|am|au|en|durante)\b/i;

/**
 * Divides `lines` into checklists at their titles. A title that is directly followed by another names a
 * group, and is returned as a checklist without items. Items above the first title get an empty title.
 */
export function buildOutline(lines: readonly TextLine[]): ParsedChecklist[] {
  const sections: Section[] = [];
  let groups: Group[] = [];
  const indicesWithinNumbering = findLinesWithinNumbering(lines);
  markTitles(lines).forEach(({ lineNumber, kind, challenge, response, titleLevel }, lineIndex) => {
    const section = sections.at(-1);
    const item = { lineNumber, kind, challenge, response };
    if (titleLevel === null) {
      if (section) section.items.push(item);
      else sections.push({ lineNumber, title: '', groupTitle: '', titleLevel: Infinity, items: [item] });
    } else if (section && isHeading(challenge, titleLevel, section, indicesWithinNumbering.has(lineIndex))) {
      section.items.push({ ...item, kind: 'heading' });
    } else {
      groups = updateGroups(groups, section, challenge, titleLevel);
      const groupTitle = selectGroupTitle(groups);
      sections.push({
        lineNumber,
        title: qualifyTitle(challenge, groupTitle),
        groupTitle,
        titleLevel,
        items: [],
      });
    }
  });
  return sections;
}

/** Returns whether `title` subdivides `section` instead of starting a checklist. */
function isHeading(title: string, titleLevel: number, section: Section, isWithinNumbering: boolean): boolean {
  if (CONDITION_PATTERN.test(title)) return true;
  // Some documents number all checklists in one sequence, so a phase name still starts a checklist.
  if (isWithinNumbering && (recognizePhase(title) === null || PAGE_HEADER_PATTERN.test(title))) return true;
  if (titleLevel <= section.titleLevel || isEmergencyCategory(section.title)) return false;
  const sectionPhase = recognizePhase(section.title);
  if (sectionPhase === 'emergency' && CIRCUMSTANCE_PATTERN.test(title)) return true;
  return recognizePhase(title) === null && (sectionPhase !== null || section.items.length > 0);
}

/** Returns the indices of the unnumbered lines between two consecutively numbered items. */
function findLinesWithinNumbering(lines: readonly TextLine[]): Set<number> {
  const lineIndices = new Set<number>();
  let numberedIndex = -1;
  lines.forEach((line, lineIndex) => {
    if (getMarkerNumber(line.marker) === null) return;
    if (isNextNumber(lines[numberedIndex], line)) {
      for (let index = numberedIndex + 1; index < lineIndex; index++) lineIndices.add(index);
    }
    numberedIndex = lineIndex;
  });
  return lineIndices;
}

/** "During start" in the group "Fires" would mean nothing in a list of emergencies. */
function qualifyTitle(title: string, groupTitle: string): string {
  const qualifiedTitle = `${groupTitle}: ${title}`;
  const needsGroup =
    CIRCUMSTANCE_PATTERN.test(title) &&
    recognizePhase(groupTitle) === 'emergency' &&
    recognizePhase(title) !== 'emergency';
  return needsGroup && qualifiedTitle.length <= CHECKLIST_LIMITS.maxTitleLength ? qualifiedTitle : title;
}

/** Returns the groups that enclose `title`, innermost first. */
function updateGroups(
  groups: readonly Group[],
  previous: Section | undefined,
  title: string,
  titleLevel: number,
): Group[] {
  if (previous?.items.length === 0) {
    // A group that is styled like its checklists cannot be ended by their level, only by the next group.
    const closingLevel = Math.min(previous.titleLevel, titleLevel - 1);
    return [
      { title: previous.title, closingLevel },
      ...groups.filter((group) => group.closingLevel < closingLevel),
    ];
  }
  return groups.filter((group) => group.closingLevel < titleLevel && !hasDifferentPhase(group, title));
}

function hasDifferentPhase(group: Group, title: string): boolean {
  const groupPhase = recognizePhase(group.title);
  return (
    groupPhase !== null && groupPhase !== 'emergency' && (recognizePhase(title) ?? groupPhase) !== groupPhase
  );
}

function selectGroupTitle(groups: readonly Group[]): string {
  return (groups.find((group) => recognizePhase(group.title) === 'emergency') ?? groups[0])?.title ?? '';
}
