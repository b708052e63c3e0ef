import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '../../hooks/common/useAction';
import { services } from '../../services/providedServices';
import { showSuccess } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** The captured view is opaque and square-cornered, since some apps draw transparency as black. */
function Picture({ ref, children }) {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-2xl border border-border">
      <View ref={ref} collapsable={false} testID="sharePicture" className="gap-3 bg-background p-4">
        {children}
        <View className="flex-row items-center gap-2 border-t border-border pt-3">
          <Logo size={22} />
          <Text variant="label" weight="bold">
            {t('common.appName')}
          </Text>
        </View>
      </View>
    </View>
  );
}

function ShareOptions({ title, getLink, onClose, children }) {
  const { t } = useTranslation();
  const pictureRef = useRef(null);
  const share = useAction(() => services.sharing.shareView(pictureRef, { title }));
  const copy = useAction(() => setStringAsync(getLink()), {
    onSuccess() {
      onClose();
      showSuccess(t('common.copied'));
    },
  });
  const error = copy.error ?? share.error;
  return (
    <>
      <Picture ref={pictureRef}>{children}</Picture>
      {error && (
        <Notice
          tint="negative"
          message={error.reason === 'unavailable' ? t('sharing.unavailable') : t('sharing.failed')}
        />
      )}
      <View className="gap-2.5">
        <Button
          icon={Share2}
          label={t('sharing.sharePicture')}
          loading={share.isPending}
          onPress={() => share.mutate()}
        />
        <Button
          variant="secondary"
          icon={Copy}
          label={t('sharing.copyLink')}
          onPress={() => copy.mutate()}
        />
      </View>
    </>
  );
}

/** Opens a sheet that shares a Tickwire picture of `children`, or copies the result of `getLink`. */
export function ShareButton({ className, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('news.article.share');
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={Share2}
        label={label}
        onPress={() => setIsOpen(true)}
        className={className}
      />
      <Sheet visible={isOpen} title={label} onClose={closeSheet}>
        <ShareOptions {...props} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
