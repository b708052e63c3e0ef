import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findLanguage, LANGUAGES } from '../../i18n/languages';
import { changeLanguage } from '../../services/shell/language';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';

const OPTIONS = LANGUAGES.map(({ code, name, script }) => ({ value: code, label: name, script }));

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        value={findLanguage(i18n.language).name}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t('settings.language')}
        options={OPTIONS}
        selectedValues={[i18n.language]}
        onSelect={(code) => changeLanguage(code, '/settings')}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
