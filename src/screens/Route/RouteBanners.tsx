import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  describeRefusal,
  dismissRefusal,
  dropStop,
  selectHasPulled,
  selectRefusedChanges,
  selectRemovedStops,
  selectSyncError,
  selectWaitingCount,
  syncPlan,
} from '../../store/plan';
import { requireSignIn } from '../../store/session/session.thunks';

const SyncBanner = (): ReactNode => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const syncError = useAppSelector(selectSyncError);
  const queuedCount = useAppSelector(selectWaitingCount);
  const hasLocalData = useAppSelector(selectHasPulled) || queuedCount > 0;
  if (!syncError || !hasLocalData) {
    return null;
  }

  const status = t(`route.sync.${syncError}`);
  const actions = {
    offline: undefined,
    failed: { label: t('common.retry'), onPress: () => dispatch(syncPlan()) },
    signedOut: { label: t('common.signIn'), onPress: () => dispatch(requireSignIn()) },
  };
  return (
    <Banner
      icon="cloud-off-outline"
      text={
        queuedCount > 0 ? `${status} ${t('route.sync.queued', { count: queuedCount })}` : status
      }
      action={actions[syncError]}
    />
  );
};

/** Sync status, changes that the server rejected, and stops that their sellers removed. */
export const RouteBanners = ({ date }: { date: string }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refusals = useAppSelector(selectRefusedChanges);
  const removedStops = useAppSelector(state => selectRemovedStops(state, date));
  return (
    <>
      <SyncBanner />
      {refusals.map(refusal => (
        <Banner
          key={`${refusal.kind}:${refusal.subject}`}
          look="error"
          icon="alert-circle-outline"
          text={describeRefusal(refusal)}
          action={{ label: t('route.dismiss'), onPress: () => dispatch(dismissRefusal(refusal)) }}
        />
      ))}
      {removedStops.map(({ saleId, title }) => (
        <Banner
          key={saleId}
          icon="map-marker-remove-outline"
          text={title ? t('route.removed.titled', { title }) : t('route.removed.untitled')}
          action={{ label: t('route.dismiss'), onPress: () => dispatch(dropStop(date, saleId)) }}
        />
      ))}
    </>
  );
};
