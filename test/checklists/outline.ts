import type { ChecklistContent } from '@chockmark/core/checklists/checklist';
import { readChecklistText } from '@chockmark/core/checklists/formats/readChecklists';

/** Returns each checklist as its title, followed by `Fuel=ON` for a check and `note:Text` for another kind. */
export function formatOutline({ checklists }: { checklists: readonly ChecklistContent[] }): string[][] {
  return checklists.map(({ title, items }) => [
    title,
    ...items.map(({ kind, challenge, response }) =>
      kind === 'check' ? `${challenge}=${response}` : `${kind}:${challenge}`,
    ),
  ]);
}

export async function readOutline(text: string): Promise<string[][]> {
  return formatOutline(await readChecklistText(text));
}
