import Star from 'lucide-react-native/icons/star';

import { IconButton } from '../common/IconButton';

export function PortfolioStar({ symbol, plain = true }) {
  return <IconButton plain={plain} icon={Star} tone="textSecondary" label={symbol} />;
}
