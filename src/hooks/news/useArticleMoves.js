import { selectInstruments } from '../../utils/market/symbols';
import { listMoveSymbols } from '../../utils/news/newsLists';
import { useInstruments } from '../market/useInstruments';

/** Returns `{ instrument, basePrice }` for each move since publication that a row may show. */
export function useArticleMoves(article) {
  const { data: catalogue = [] } = useInstruments();
  return selectInstruments(catalogue, listMoveSymbols(article)).map((instrument) => ({
    instrument,
    basePrice: article.basePrices[instrument.symbol],
  }));
}
