import {
  MAX_CHARACTERS_PER_RESOURCE,
  selectQueriesToPersist,
} from '../../../src/utils/common/cacheBudget';

const LARGE_DATA = 'x'.repeat(MAX_CHARACTERS_PER_RESOURCE * 0.6);

const createQuery = (queryKey, dataUpdatedAt, data = LARGE_DATA) => ({
  queryKey,
  state: { data, dataUpdatedAt },
});
const selectKeys = (queries) => selectQueriesToPersist(queries).map(({ queryKey }) => queryKey);

test('the older query of a full resource is dropped', () => {
  expect(
    selectKeys([createQuery(['candles', 'old'], 1), createQuery(['candles', 'new'], 2)]),
  ).toEqual([['candles', 'new']]);
});

test('one resource does not evict another', () => {
  expect(selectKeys([createQuery(['news'], 1), createQuery(['candles'], 2)])).toHaveLength(2);
});

test('only the first pages of a list are kept', () => {
  const [query] = selectQueriesToPersist([
    createQuery(['news'], 1, { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] }),
  ]);

  expect(query.state.data).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});
