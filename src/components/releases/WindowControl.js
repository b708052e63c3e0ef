import { useTranslation } from 'react-i18next';

import { WINDOW_MINUTES } from '../../utils/releases/releases';
import { SegmentedControl } from '../common/SegmentedControl';

/** Chooses how many minutes after a release are measured. */
export function WindowControl(props) {
  const { t } = useTranslation();
  const options = WINDOW_MINUTES.map((minutes) => ({
    value: minutes,
    label: t('reactions.minutes', { minutes }),
  }));
  return <SegmentedControl options={options} {...props} />;
}
