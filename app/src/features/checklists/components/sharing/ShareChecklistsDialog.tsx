import type { Checklist } from '@chockmark/core/checklists/checklist';
import { formatCount } from '@chockmark/core/text/formatValues';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { AppButtonProps } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { shareChecklists } from '@/features/checklists/services/shareChecklists';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useAsyncAction } from '@/utils/useAsyncAction';
import { ShareCodeDisplay } from './ShareCodeDisplay';

interface ShareChecklistsDialogProps {
  aircraftId: string;
  checklists: readonly Checklist[];
  onClose: () => void;
}

function getTitle(checklists: readonly Checklist[]): string {
  const [firstChecklist] = checklists;
  return firstChecklist && checklists.length === 1
    ? `Share “${firstChecklist.title}”`
    : `Share ${formatCount(checklists.length, 'checklist')}`;
}

/** Uploads `checklists` on mount, and shows their code. */
export function ShareChecklistsDialog({
  aircraftId,
  checklists,
  onClose,
}: ShareChecklistsDialogProps): ReactElement {
  const runtime = useRuntime();
  const [isCopied, setIsCopied] = useState(false);
  const {
    data,
    isFetching: isPending,
    refetch,
  } = useQuery({
    queryKey: ['createShare', checklists.map(({ id }) => id)],
    queryFn: () => shareChecklists(runtime, aircraftId, checklists),
    throwOnError: true,
  });
  const result = isPending ? undefined : data;
  const copyAction = useAsyncAction(async (code: string) => {
    await runtime.services.clipboard.writeText(code);
    setIsCopied(true);
  });

  const actions: AppButtonProps[] = [
    { label: result?.ok ? 'Done' : 'Cancel', variant: 'secondary', onPress: onClose },
  ];
  if (result?.ok) {
    actions.push({
      label: isCopied ? 'Copied' : 'Copy',
      icon: isCopied ? 'check' : 'content-copy',
      onPress: () => copyAction.runAction(result.value),
    });
  } else if (result) {
    actions.push({ label: 'Try again', onPress: () => refetch() });
  }

  return (
    <ModalPanel presentation="dialog" title={getTitle(checklists)} actions={actions} onClose={onClose}>
      {isPending && (
        <View role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden size="large" />
          <AppText color="mutedText">Creating a code…</AppText>
        </View>
      )}
      {copyAction.errorMessage && <Banner tone="error" message={copyAction.errorMessage} />}
      {result?.ok && <ShareCodeDisplay code={result.value} />}
      {result?.ok === false && <Banner tone="error" title="No code yet" message={result.message} />}
    </ModalPanel>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center', gap: 16, paddingVertical: 32 } });
