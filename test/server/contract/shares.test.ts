import { createShareResponseSchema } from '@chockmark/core/api/shares';
import { ApiClient } from '@chockmark/test/server/apiClient';
import { createUniqueShare, SAMPLE_CHECKLIST, UNKNOWN_CODE } from '@chockmark/test/server/sampleRequests';
import type { TestBackend } from '@chockmark/test/server/testBackend';

import { BACKENDS } from './backends';

const withFields = (fields: object) => ({ ...SAMPLE_CHECKLIST, ...fields });
const withItemFields = (fields: object) =>
  withFields({ items: [{ ...SAMPLE_CHECKLIST.items[0], ...fields }] });

describe.each(BACKENDS)('shares on $name', ({ startBackend }) => {
  let backend: TestBackend;
  let client: ApiClient;
  beforeAll(async () => {
    backend = await startBackend();
    client = new ApiClient(backend.url);
  });
  afterAll(() => backend?.stop());

  it.each([
    ['a checklist without item kinds', SAMPLE_CHECKLIST],
    ['item kinds', withItemFields({ kind: 'warning' })],
    [
      'an exact phase, a star, a speed and a link',
      {
        ...withItemFields({ kind: 'note', isStarred: true, speedName: 'approach', isLink: true }),
        exactPhase: 'final',
      },
    ],
    ['a checklist without items', withFields({ items: [] })],
    ['a whole aircraft', { checklists: [SAMPLE_CHECKLIST, withFields({ phase: 'emergency' })] }],
    ['a set of one checklist', { checklists: [SAMPLE_CHECKLIST] }],
    [
      'SQL, markup and emoji',
      withItemFields({ challenge: ` '); drop table shares;-- <b>\\u0000\n🛩 Öl $1 ` }),
    ],
  ])('returns %s as posted', async (_description, share) => {
    const created = await client.postShare(share);
    expect(created.status).toBe(201);

    const response = await client.getShare(createShareResponseSchema.parse(created.body).code);
    expect(response).toMatchObject({
      status: 200,
      headers: { 'content-type': 'application/json; charset=utf-8' },
    });
    expect(response.body).toEqual(share);
  });

  it('stores only titles, phases and items', async () => {
    const checklist = { ...withItemFields({ id: 'item-1' }), id: 'checklist-1', aircraftId: 'aircraft-1' };
    const { body } = await client.postShare({ tailNumber: 'D-ABCD', checklists: [checklist] });
    expect((await client.getShare(body.code)).body).toEqual({ checklists: [SAMPLE_CHECKLIST] });
  });

  it('returns one code for identical shares, also concurrent ones, and another after a change', async () => {
    const share = createUniqueShare();
    const reorderedShare = Object.fromEntries(Object.entries(share).reverse());
    const variants = [share, share, share, reorderedShare, { ...share, id: 'dropped' }];
    const responses = await Promise.all(variants.map((variant) => client.postShare(variant)));
    const { code } = (await client.postShare(share)).body;
    expect(responses).toMatchObject(variants.map(() => ({ status: 201, body: { code } })));
    expect((await client.postShare({ ...share, phase: 'cruise' })).body.code).not.toBe(code);
    expect((await client.getShare(code)).body).toEqual(share);
  });

  it('accepts a code in lower case with separators', async () => {
    const code = String((await client.postShare(SAMPLE_CHECKLIST)).body.code).toLowerCase();
    expect((await client.getShare(`%20${code.slice(0, 4)}-${code.slice(4)}`)).body).toEqual(SAMPLE_CHECKLIST);
  });

  it.each([UNKNOWN_CODE, 'SHORT', '%00', "'or'1'='1", ''])('answers 404 for the code "%s"', async (code) => {
    expect(await client.getShare(code)).toMatchObject({
      status: 404,
      body: { code: 'not_found', message: 'Not found' },
    });
  });

  it.each([
    ['body', null],
    ['body', []],
    ['title', {}],
    ['title', withFields({ title: ' ' })],
    ['title', withFields({ title: 'x'.repeat(121) })],
    ['title', withFields({ title: 'a\0b' })],
    ['phase', withFields({ phase: 'aerobatics' })],
    ['items', withFields({ items: 'Fuel' })],
    ['items', withFields({ items: Array(501).fill({}) })],
    ['items.0.kind', withItemFields({ kind: 'image' })],
    ['items.0.challenge', withItemFields({ challenge: '\ud83d' })],
    ['items.0.response', withItemFields({ response: 7 })],
    ['checklists', { checklists: [] }],
    ['checklists', { checklists: Array(201).fill(SAMPLE_CHECKLIST) }],
    ['checklists.1.phase', { checklists: [SAMPLE_CHECKLIST, withFields({ phase: null })] }],
  ])('names the invalid field %s (case %#)', async (field, share) => {
    expect(await client.postShare(share)).toMatchObject({
      status: 400,
      body: { code: 'invalid_request', field, message: expect.stringContaining(field) },
    });
  });
});
