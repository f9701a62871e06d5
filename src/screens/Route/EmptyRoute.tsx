import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingState } from '../../components/states/LoadingState';
import { SignInState } from '../../components/states/SignInState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasPulled, selectSyncError, selectSyncRunning, syncPlan } from '../../store/plan';

/** The empty, guest, error and loading states of the Route tab. */
export const EmptyRoute = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasPulled = useAppSelector(selectHasPulled);
  const syncError = useAppSelector(selectSyncError);
  const isSyncing = useAppSelector(selectSyncRunning);

  if (hasPulled) {
    return (
      <EmptyState icon="star-outline" title={t('route.empty.title')} hint={t('route.empty.hint')}>
        <PillButton
          label={t('route.empty.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      </EmptyState>
    );
  }
  if (syncError === 'signedOut') {
    return (
      <SignInState
        icon="map-marker-path"
        title={t('route.guest.title')}
        hint={t('route.guest.hint')}
      />
    );
  }
  if (syncError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('route.unavailable.title')}
        hint={t('common.failure.offline')}
      >
        <PillButton
          label={t('common.retry')}
          busy={isSyncing}
          onPress={() => dispatch(syncPlan())}
        />
      </EmptyState>
    );
  }
  return <LoadingState caption={t('route.loading')} />;
};
