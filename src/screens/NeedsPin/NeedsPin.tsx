import type { OwnSale } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnSalesView } from '../../components/OwnSalesView';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import type { ScreenProps } from '../../types/navigation.types';
import { DraftStep } from './DraftStep';

export const NeedsPin = ({ navigation }: ScreenProps<'NeedsPin'>): ReactElement => {
  const { t } = useTranslation();
  // Tracked locally, so that the next draft renders before the query refetches.
  const [pinnedIds, setPinnedIds] = useState<ReadonlySet<string>>(new Set());
  const [skippedIds, setSkippedIds] = useState<ReadonlySet<string>>(new Set());

  const renderStep = (sales: OwnSale[]): ReactElement => {
    const drafts = sales.filter(({ id, status }) => status === 'draft' && !pinnedIds.has(id));
    const pendingDrafts = drafts.filter(({ id }) => !skippedIds.has(id));
    const [draft] = pendingDrafts;
    if (draft) {
      return (
        <DraftStep
          key={`${draft.id} ${draft.address}`}
          draft={draft}
          remainingCount={pendingDrafts.length}
          onPinned={() => setPinnedIds(new Set(pinnedIds).add(draft.id))}
          onSkip={() => setSkippedIds(new Set(skippedIds).add(draft.id))}
        />
      );
    }
    return drafts.length > 0 ? (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('selling.needsPin.skipped', { count: drafts.length })}
        hint={t('selling.listings.draftsHint')}
      >
        <PillButton label={t('selling.needsPin.again')} onPress={() => setSkippedIds(new Set())} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="map-marker-check-outline"
        title={t('selling.needsPin.done')}
        hint={t('selling.needsPin.doneHint')}
      >
        <PillButton label={t('common.done')} onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  };

  return (
    <Screen title={t('selling.needsPin.title')}>
      <OwnSalesView>{renderStep}</OwnSalesView>
    </Screen>
  );
};
