import Globe from 'lucide-react-native/icons/globe';
import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { isCountryCode } from '../../i18n/names';
import { loadFlagSvg } from './flagSvgs';
import { Icon } from './Icon';
import { Text } from './Text';

const EMOJI_SIZE_RATIO = 0.62;
const REGIONAL_INDICATOR_OFFSET = '🇦'.codePointAt(0) - 'A'.codePointAt(0);

function getFlagEmoji(country) {
  const codePoints = [...country].map(
    (letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return String.fromCodePoint(...codePoints);
}

function renderContent(country, size) {
  const svg = loadFlagSvg(country);
  if (svg) return <SvgXml xml={svg} width={size} height={size} />;
  if (!isCountryCode(country)) return <Icon icon={Globe} size={size} tone="textSecondary" />;
  return (
    <Text
      align="center"
      allowFontScaling={false}
      className="self-stretch bg-inset"
      style={{ fontSize: size * EMOJI_SIZE_RATIO, lineHeight: size }}
    >
      {getFlagEmoji(country)}
    </Text>
  );
}

/** The round flag of an ISO 3166 code or `EU`, or else its emoji; a globe for any other value. */
export const Flag = memo(function Flag({ country, size = 20 }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      {renderContent(country, size)}
      <View className="absolute inset-0 rounded-full border border-textSecondary opacity-25" />
    </View>
  );
});
