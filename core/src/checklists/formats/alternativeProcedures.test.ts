import { readChecklistText } from './readChecklists';

async function proposePhases(titles: string) {
  const text = titles
    .split('|')
    .map((title) => `# ${title}\n\n- Flaps: Set\n- Trim: Set\n`)
    .join('\n');
  const { checklists } = await readChecklistText(text);
  return checklists.map(({ phase, isPhaseRecognized }) => phase + (isPhaseRecognized ? '' : '?')).join('|');
}

it.each([
  ['Instrument approach|Before landing|Short field landing', 'reference?|before-landing|reference?'],
  ['Normal take-off|Max. performance take-off', 'before-take-off|reference?'],
  ['Starting engine when cold|Starting engine when flooded', 'before-start|reference?'],
  ['Missed approach|Balked landing', 'reference?|go-around'],
  ['Vor der Landung|Landung bei Seitenwind', 'before-landing|reference?'],
  ['Before landing|Missed approach', 'before-landing|go-around'],
  ['Run-up|Normal or short field take-off', 'before-take-off|before-take-off'],
  ['Engine fire|Engine failure at night', 'emergency|emergency'],
])('proposes for %s the phases %s', async (titles, expectedPhases) => {
  expect(await proposePhases(titles)).toBe(expectedPhases);
});
