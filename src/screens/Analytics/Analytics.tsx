import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { LockedState } from '../../components/states/LockedState';
import { QueryView } from '../../components/states/QueryView';
import { useSaleQuery } from '../../services/sales.service';
import { useGetListingStatsQuery } from '../../services/selling.service';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/session.slice';
import type { ScreenProps } from '../../types/navigation.types';
import { StatsReport } from './StatsReport';

export const Analytics = ({ route }: ScreenProps<'Analytics'>): ReactElement => {
  const { t } = useTranslation();
  const { saleId } = route.params;
  const isPremium = useAppSelector(selectIsPremium);
  const sale = useSaleQuery(saleId).currentData;
  const query = useGetListingStatsQuery(saleId, { skip: !isPremium });
  return (
    <Screen title={t('selling.listings.actions.analytics')} scrolls>
      {sale && (
        <AppText variant="title" centered>
          {sale.title}
        </AppText>
      )}
      {isPremium ? (
        <QueryView query={query}>{stats => <StatsReport stats={stats} />}</QueryView>
      ) : (
        <LockedState feature="analytics" />
      )}
    </Screen>
  );
};
