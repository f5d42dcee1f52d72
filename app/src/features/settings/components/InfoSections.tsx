import type { ReactElement } from 'react';

import { ListRow, type RowLabelProps } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';

export type RowsBySection = Record<string, RowLabelProps[]>;

export function InfoSections({ rowsBySection }: { rowsBySection: RowsBySection }): ReactElement[] {
  return Object.entries(rowsBySection).map(([title, rows]) => (
    <Section key={title} title={title}>
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
    </Section>
  ));
}
