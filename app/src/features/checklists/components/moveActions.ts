import type { SheetAction } from '@/components/modals/ActionSheet';

/** Returns the moves that are possible for the row at `index`, as the accessible alternative to dragging. */
export function createMoveActions(
  index: number,
  rowCount: number,
  onMove: (offset: number) => void,
): SheetAction[] {
  const actions: SheetAction[] = [];
  if (index > 0) actions.push({ icon: 'arrow-up', title: 'Move up', onPress: () => onMove(-1) });
  if (index < rowCount - 1)
    actions.push({ icon: 'arrow-down', title: 'Move down', onPress: () => onMove(1) });
  return actions;
}
