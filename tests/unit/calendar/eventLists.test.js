import { applyEventToList } from '../../../src/utils/calendar/eventLists';
import { createEvent } from '../../support/eventFixtures';
import { createPage } from '../../support/fixtures';

const createEventAt = (id, hour) => createEvent({ id, time: `2027-01-08T${hour}:00:00Z` });

const FIRST_PAGE = createPage([createEventAt('a', 10), createEventAt('b', 12)], 'cursor');
const LAST_PAGE = createPage([createEventAt('c', 14)]);

function applyEvent(pages, event, params = {}) {
  const data = applyEventToList({ pages }, event, params);
  return data.pages.map(({ items }) => items.map(({ id }) => id).join(''));
}

test.each([
  ['a new event is inserted by its time', createEventAt('x', 11), ['axb', 'c']],
  ['the last page takes the latest event', createEventAt('x', 15), ['ab', 'cx']],
  ['a page’s last event keeps its index', createEventAt('b', 12), ['ab', 'c']],
  ['a moved event changes its page', createEventAt('a', 13), ['b', 'ac']],
])('%s', (_, event, expectedIds) => {
  expect(applyEvent([FIRST_PAGE, LAST_PAGE], event)).toEqual(expectedIds);
});

test('an event beyond the loaded pages is left to the next page', () => {
  expect(applyEvent([FIRST_PAGE], createEventAt('a', 13))).toEqual(['b']);
});

test('a keyword’s list gains no event', () => {
  expect(applyEvent([LAST_PAGE], createEventAt('x', 11), { q: 'rate' })).toEqual(['c']);
});
