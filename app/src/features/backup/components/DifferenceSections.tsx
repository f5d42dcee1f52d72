import type { DataSource, Difference, RestoreChoices } from '@chockmark/core/backup/restore/restoreContext';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { DifferenceCard, SOURCE_CHOICES } from './DifferenceCard';

const PAGE_SIZE = 10;
const MIN_BULK_CHOICE_COUNT = 3;

interface DifferencesProps {
  differences: readonly Difference[];
  onChoose: (choices: RestoreChoices) => void;
}

function countSource(differences: readonly Difference[], countedSource: DataSource): number {
  return differences.filter(({ source }) => source === countedSource).length;
}

function DifferenceList({ differences, onChoose }: DifferencesProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const commonChoice = SOURCE_CHOICES.find(
    ({ value }) => countSource(differences, value) === differences.length,
  );
  return (
    <>
      {differences.length >= MIN_BULK_CHOICE_COUNT && (
        <RowGroup>
          <ChoiceRow
            title={`All ${differences.length}`}
            placeholder="As chosen below"
            choices={SOURCE_CHOICES}
            selectedValue={commonChoice?.value ?? null}
            onSelect={(source) => onChoose(Object.fromEntries(differences.map(({ key }) => [key, source])))}
          />
        </RowGroup>
      )}
      {differences.slice(0, visibleCount).map((difference) => (
        <DifferenceCard
          key={difference.key}
          difference={difference}
          onSelect={(source) => onChoose({ [difference.key]: source })}
        />
      ))}
      {differences.length > visibleCount && (
        <AppButton
          variant="secondary"
          label={`Show more (${differences.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Asks about each conflict. The other differences are decided, and open on request. */
export function DifferenceSections({ differences, onChoose }: DifferencesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const conflicts = differences.filter(({ isConflict }) => isConflict);
  const decided = differences.filter(({ isConflict }) => !isConflict);
  const [localCount, backupCount] = [countSource(decided, 'local'), countSource(decided, 'backup')];
  const countTexts = [
    localCount > 0 && `${localCount} kept from this phone`,
    backupCount > 0 && `${backupCount} taken from the backup`,
  ];
  return (
    <>
      {conflicts.length > 0 && (
        <Section title={`${conflicts.length} to decide`}>
          <DifferenceList differences={conflicts} onChoose={onChoose} />
        </Section>
      )}
      {decided.length > 0 && (
        <Section title="Changed on one side only">
          <RowGroup>
            <ListRow
              icon="pencil-outline"
              title={formatCount(decided.length, 'change')}
              description={countTexts.filter(Boolean).join('\n')}
              aria-expanded={isExpanded}
              trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </RowGroup>
          {isExpanded && <DifferenceList differences={decided} onChoose={onChoose} />}
        </Section>
      )}
    </>
  );
}
