import { memo } from 'react';

import { Text } from '../common/Text';

/** Text on the plot, whose fixed geometry leaves no room for font scaling. */
export const ChartText = memo(function ChartText(props) {
  return (
    <Text
      variant="micro"
      weight="regular"
      tone="textSecondary"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
});
