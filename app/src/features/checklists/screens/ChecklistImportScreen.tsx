import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { TemplateSourceStep } from '@/features/checklists/components/import/TemplateSourceStep';
import { TextSourceStep } from '@/features/checklists/components/import/TextSourceStep';
import { type PendingImport, ReviewStep } from '@/features/checklists/components/review/ReviewStep';
import { readChecklistInput } from '@/features/checklists/services/checklistFiles';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraft } from '@/runtime/hooks/useDatabase';
import type { PickedFile } from '@/services/fileExchange';
import { useProgressAction } from '@/utils/useProgressAction';

export function ChecklistImportScreen({ route }: StackScreenProps<'ChecklistImport'>): ReactElement {
  const { aircraftId = null, source, file: incomingFile } = route.params;
  const aircraft = useAircraft(aircraftId);
  const [text, setText] = useState('');
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);
  const readAction = useProgressAction(
    async (reportProgress, getInput: () => Promise<PickedFile | string | null>) => {
      const input = await getInput();
      if (input !== null) setPendingImport(await readChecklistInput(input, reportProgress));
    },
  );
  const readFile = useEffectEvent((file: PickedFile) => readAction.runAction(async () => file));
  useEffect(() => {
    if (incomingFile) readFile(incomingFile);
  }, [incomingFile]);

  if (pendingImport)
    return (
      <ReviewStep {...pendingImport} initialAircraftId={aircraftId} onBack={() => setPendingImport(null)} />
    );
  if (source === 'template') return <TemplateSourceStep aircraft={aircraft} onRead={setPendingImport} />;
  return <TextSourceStep aircraft={aircraft} text={text} onChangeText={setText} readAction={readAction} />;
}
