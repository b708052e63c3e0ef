import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortfolioMutation } from '../../hooks/portfolios/usePortfolios';
import { getErrorMessage } from '../../i18n/errors';
import { deletePortfolio } from '../../services/api/portfolios';
import { goBack } from '../../services/shell/navigation';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { IconButton } from '../common/IconButton';
import { PortfolioNameSheet } from './PortfolioNameSheet';

/** The header's Rename and Delete. */
export function PortfolioActions({ portfolio }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const deletion = usePortfolioMutation(() => deletePortfolio(portfolio.id).then(goBack));

  function cancelDeletion() {
    deletion.reset();
    closeDialog();
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('portfolios.rename')}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        icon={Trash2}
        label={t('common.delete')}
        onPress={() => setOpenDialog('delete')}
      />
      <PortfolioNameSheet
        visible={openDialog === 'rename'}
        portfolio={portfolio}
        onClose={closeDialog}
      />
      <ConfirmDialog
        destructive
        visible={openDialog === 'delete'}
        title={t('portfolios.deleteTitle', { name: portfolio.name })}
        message={t('portfolios.deleteMessage')}
        error={deletion.error && getErrorMessage(deletion.error)}
        confirmLabel={t('common.delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={cancelDeletion}
      />
    </>
  );
}
