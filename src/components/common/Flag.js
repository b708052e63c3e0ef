import * as flagSvgs from 'country-flag-icons/string/1x1';
import Globe from 'lucide-react-native/icons/globe';
import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Icon } from './Icon';

/** The round flag of an ISO 3166 code or `EU`; a globe for any other value. */
export const Flag = memo(function Flag({ country, size = 20 }) {
  // eslint-disable-next-line import/namespace
  const svg = flagSvgs[country];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      {svg ? (
        <SvgXml xml={svg} width={size} height={size} />
      ) : (
        <Icon icon={Globe} size={size} tone="textSecondary" />
      )}
      <View className="absolute inset-0 rounded-full border border-textSecondary opacity-25" />
    </View>
  );
});
