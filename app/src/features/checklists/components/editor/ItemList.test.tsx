import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { ItemDraft, ITEMS_PER_PAGE } from '@/features/checklists/store/itemDraft';
import { ItemList } from './ItemList';

// Each row renders one icon button, so its calls count the renders of rows.
jest.mock('@/components/AppIconButton', () => ({ AppIconButton: jest.fn(() => null) }));
jest.mock('@/components/AppIcon', () => ({ AppIcon: () => null }));
jest.mock('@/features/checklists/hooks/useItemDeletion', () => ({ useItemDeletion: jest.fn() }));

it('mounts one page of 500 items, and re-renders one row per keystroke', () => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    id: `item-${index}`,
    kind: 'check',
    challenge: `Switch ${index}`,
    response: 'On',
  }));
  const draft = new ItemDraft(items, () => 'new');
  render(<ItemList draft={draft} />);
  expect(screen.getAllByLabelText(/^Challenge/)).toHaveLength(ITEMS_PER_PAGE);

  AppIconButton.mockClear();
  fireEvent.changeText(screen.getByLabelText('Response 7'), 'Off');

  expect(AppIconButton.mock.calls.map(([{ accessibleName }]) => accessibleName)).toEqual([
    'Options for item 7',
  ]);
  expect(draft.getItems()[6].response).toBe('Off');
});
