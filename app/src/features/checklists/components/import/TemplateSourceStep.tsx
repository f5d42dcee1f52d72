import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { useChecklistSources } from '@/features/checklists/hooks/useChecklistSources';
import { type ChecklistSource, readSourceChecklists } from '@/features/checklists/services/checklistSources';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useAsyncAction } from '@/utils/useAsyncAction';

interface TemplateSourceStepProps {
  aircraft: Aircraft;
  onRead: (result: { checklists: readonly ChecklistContent[] }) => void;
}

export function TemplateSourceStep({ aircraft, onRead }: TemplateSourceStepProps): ReactElement {
  const { database } = useRuntime();
  const sources = useChecklistSources(aircraft.id);
  const readAction = useAsyncAction(async (source: ChecklistSource) =>
    onRead({ checklists: await readSourceChecklists(database, source) }),
  );
  return (
    <Screen title="Templates" subtitle={aircraft.tailNumber}>
      {readAction.errorMessage && <Banner tone="error" message={readAction.errorMessage} />}
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source.id}
            title={source.title}
            description={source.description}
            onPress={() => readAction.runAction(source)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
