import { expect, test } from 'vitest';
import { directThreadId, previewOf } from './threads';

const AMARA = '11111111-1111-4111-8111-111111111111';
const BEN = '22222222-2222-4222-8222-222222222222';

test('two people derive one thread id, the same in every version of the app', () => {
  expect(directThreadId(AMARA, BEN)).toBe('29c5b1cf-dddc-5359-aa6a-6ac1c6573367');
  expect(directThreadId(BEN, AMARA)).toBe(directThreadId(AMARA, BEN));
});

test('a preview is cut between characters, never through one', () => {
  const message = { senderId: AMARA, senderName: 'Amara', photoId: null, issueId: null, issueStep: null };
  expect(previewOf({ ...message, text: `a${'🧽'.repeat(500)}` }).text).toBe(`a${'🧽'.repeat(119)}`);
});
