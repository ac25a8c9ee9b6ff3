import { expect, test } from 'vitest';
import { search } from './search';

const NAMES = ['Łukasz Wiśniewski', 'João Pereira', 'Ioana Ștefan', 'Søren Berg'];

test.each([
  ['lukasz', ['Łukasz Wiśniewski']],
  ['PEREIRA  joao', ['João Pereira']],
  ['Ștef', ['Ioana Ștefan']],
  ['soren', ['Søren Berg']],
  ['joao berg', []],
  [' ', NAMES],
])('typing "%s" finds %j', (typed, found) => {
  expect(search(NAMES, typed, (name) => name)).toEqual(found);
});
