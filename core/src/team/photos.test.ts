import { expect, test } from 'vitest';
import { photosLeft, resizeFor } from './photos';

test('only the longer side of a large picture is resized, and a small one is left alone', () => {
  expect(resizeFor({ width: 4000, height: 3000 })).toEqual({ width: 2048 });
  expect(resizeFor({ width: 3000, height: 4000 })).toEqual({ height: 2048 });
  expect(resizeFor({ width: 2048, height: 1536 })).toBeUndefined();
});

test('a crew that went past the limit offline has no room, and never less', () => {
  expect([19, 20, 23].map(photosLeft)).toEqual([1, 0, 0]);
});
