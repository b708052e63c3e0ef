import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortfolioMutation } from '../../hooks/portfolios/usePortfolios';
import { reorderPortfolios } from '../../services/api/portfolios';
import { showError } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { PullToRefresh } from '../common/PullToRefresh';
import { Footer } from '../common/ScrollBody';
import { PortfolioCard } from './PortfolioCard';
import { PortfolioNameSheet } from './PortfolioNameSheet';

export function PortfolioList({ portfolios, isReordering, onRefresh }) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const reorder = usePortfolioMutation(reorderPortfolios, { onError: showError });
  const createAction = {
    label: t('portfolios.new'),
    icon: Plus,
    onPress: () => setIsCreating(true),
  };

  function movePortfolio(index, step) {
    const ids = portfolios.map(({ id }) => id);
    ids.splice(index + step, 0, ...ids.splice(index, 1));
    reorder.mutate(ids);
  }

  return (
    <>
      {portfolios.length === 0 ? (
        <EmptyState
          icon={Briefcase}
          title={t('portfolios.emptyTitle')}
          message={t('portfolios.emptyMessage')}
          action={createAction}
        />
      ) : (
        <>
          <FlashList
            data={portfolios}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <PortfolioCard
                portfolio={item}
                isFirst={index === 0}
                isLast={index === portfolios.length - 1}
                onMove={isReordering ? (step) => movePortfolio(index, step) : undefined}
              />
            )}
            ListHeaderComponent={
              isReordering ? (
                <Notice tint="neutral" message={t('portfolios.orderHint')} className="mx-4 mb-3" />
              ) : null
            }
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          />
          <Footer>
            <Button {...createAction} />
          </Footer>
        </>
      )}
      <PortfolioNameSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={({ id }) => router.push(`/portfolio/${id}`)}
      />
    </>
  );
}
