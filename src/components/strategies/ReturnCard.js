import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPercent } from '../../i18n/numbers';
import { rebaseCurve, RETURN_PERIODS } from '../../utils/strategies/returnCurve';
import { SegmentedControl } from '../common/SegmentedControl';
import { CurveCard, formatDay } from './CurveCard';

/** The return over a chosen period of a non-empty `curve`, as a figure and as a line. */
export function ReturnCard({ curve }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('all');
  const points = useMemo(() => rebaseCurve(curve, period), [curve, period]);
  return (
    <CurveCard
      title={t('strategies.returnSince', { date: formatDay(points[0]) })}
      label={t('strategies.curveLabel', { percent: formatPercent(points.at(-1).returnPct) })}
      points={points}
      variant="display"
    >
      <SegmentedControl
        options={RETURN_PERIODS.map((value) => ({
          value,
          label: t(`strategies.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </CurveCard>
  );
}
