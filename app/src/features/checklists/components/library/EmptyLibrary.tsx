import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useImportActions } from '@/features/checklists/hooks/useImportActions';

export function EmptyLibrary({ aircraftId }: { aircraftId: string }): ReactElement {
  const importActions = useImportActions(aircraftId);
  return (
    <View>
      <EmptyState
        icon="format-list-checks"
        title="No checklists yet"
        message="Bring the ones you have, or tap + to write the first."
      />
      <RowGroup>
        {importActions.map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </RowGroup>
    </View>
  );
}
