import { parseShareCode } from '@chockmark/core/api/shareCode';
import type { ReactElement } from 'react';

import { CodeEntryStep } from '@/features/sharing/components/CodeEntryStep';
import { PreviewStep } from '@/features/sharing/components/PreviewStep';
import { useBackendRequest } from '@/features/sharing/hooks/useBackendRequest';
import { type ImportParams, importParamsSchema } from '@/features/sharing/services/importInput';
import type { StackScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';

function ImportSteps({ aircraftId, code: linkText }: ImportParams): ReactElement {
  const { backend } = useRuntime().services;
  const { result, isPending, startRequest } = useBackendRequest(
    (code) => backend.getShare(code),
    parseShareCode(linkText),
  );
  if (result?.ok) return <PreviewStep checklists={result.value} initialAircraftId={aircraftId} />;
  return (
    <CodeEntryStep
      initialText={linkText}
      isPending={isPending}
      failure={result}
      onSubmit={startRequest}
      onEdit={() => startRequest(null)}
    />
  );
}

export function ImportByCodeScreen({ route }: StackScreenProps<'ImportByCode'>): ReactElement {
  const params = importParamsSchema.parse(route.params);
  // A second link changes the params of the open screen, and must restart the steps.
  return <ImportSteps key={params.code} {...params} />;
}
