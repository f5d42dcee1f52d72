import { SHARE_CODE_ALPHABET } from '@chockmark/core/api/shareCode';

import { generateShareCode, storeShare } from './storeShare';

it('retries a collision with a new code', async () => {
  const insertShare = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  const code = await storeShare({ insertShare, findCode: async () => null, findShare: jest.fn() }, '{}');
  expect(insertShare.mock.calls.map(([attemptedCode]) => attemptedCode === code)).toEqual([false, true]);
});

it('stops after repeated collisions', async () => {
  const repository = { insertShare: async () => false, findCode: async () => null, findShare: jest.fn() };
  await expect(storeShare(repository, '{}')).rejects.toThrow('5 attempts');
});

it('uses the whole alphabet and no other character', () => {
  const characters = Array.from({ length: 1000 }, generateShareCode).join('');
  expect(new Set(characters)).toEqual(new Set(SHARE_CODE_ALPHABET));
});
