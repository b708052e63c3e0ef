import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../common/EmptyState';
import { ThemeProvider } from './ThemeProvider';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function RenderErrorScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <View className="flex-1 bg-background">
        <EmptyState
          icon={TriangleAlert}
          title={t('renderError.title')}
          message={t('renderError.message')}
          action={{ label: t('common.retry'), icon: RotateCw, onPress: retry }}
        />
      </View>
    </ThemeProvider>
  );
}
