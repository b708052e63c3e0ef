import { PriceAlertRow } from './PriceAlertRow';
import { SpreadAlertRow } from './SpreadAlertRow';

/** The row of any alert that has a `symbol`. */
export function SymbolAlertRow({ alert }) {
  const Row = alert.type === 'spread' ? SpreadAlertRow : PriceAlertRow;
  return <Row alert={alert} />;
}
