import { listChecklistFormats } from '@chockmark/core/checklists/formats/formatRegistry';

import type { SheetAction } from '@/components/modals/ActionSheet';
import { useAppNavigation } from '@/routes/routes';

/** Returns the ways to bring checklists into an aircraft. */
export function useImportActions(aircraftId: string): SheetAction[] {
  const navigation = useAppNavigation();
  return [
    {
      icon: 'file-document-outline',
      title: 'Import text or a file',
      description: listChecklistFormats(),
      onPress: () => navigation.navigate('ChecklistImport', { aircraftId, source: 'text' }),
    },
    {
      icon: 'qrcode',
      title: 'Import by code',
      description: 'Shared by another pilot',
      onPress: () => navigation.navigate('ImportByCode', { aircraftId }),
    },
    {
      icon: 'content-copy',
      title: 'Copy a template',
      description: 'Or the checklists of another aircraft',
      onPress: () => navigation.navigate('ChecklistImport', { aircraftId, source: 'template' }),
    },
  ];
}
