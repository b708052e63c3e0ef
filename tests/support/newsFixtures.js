import { NOW } from './fixtures';

/** An article as `GET /news` lists it. Its headline is "Story <id>". */
export function createSummary(id, ageMinutes, overrides = {}) {
  return {
    id,
    headline: `Story ${id}`,
    summary: 'The summary.',
    category: 'forex',
    kind: 'news',
    symbols: [],
    currencies: [],
    publishedAt: new Date(NOW - ageMinutes * 60_000).toISOString(),
    basePrices: {},
    source: 'Wire',
    authorRole: null,
    ...overrides,
  };
}

export function createArticle(id, ageMinutes, overrides = {}) {
  return createSummary(id, ageMinutes, {
    body: 'First paragraph.\n\nSecond paragraph.',
    url: `https://wire.example/${id}`,
    ...overrides,
  });
}
