import { hasPin } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { FailureState } from '../../components/states/FailureState';
import { LoadingState } from '../../components/states/LoadingState';
import { toFailure } from '../../services/failure.service';
import { useSaleQuery } from '../../services/sales.service';
import { useAppSelector } from '../../store/hooks';
import { selectOnline } from '../../store/phone/phone.slice';
import { selectSavedSale } from '../../store/search/results.selectors';
import type { ScreenProps } from '../../types/navigation.types';
import { SalePage } from './SalePage';

/** Opens at once from the copy that the phone holds, which the server's answer then replaces. */
export const SaleDetail = ({ navigation, route }: ScreenProps<'SaleDetail'>): ReactElement => {
  const { t } = useTranslation();
  const { saleId, date } = route.params;
  const { currentData, error, isFetching, refetch } = useSaleQuery(saleId);
  const saved = useAppSelector(state => selectSavedSale(state, saleId));
  const online = useAppSelector(selectOnline);
  const sale = currentData ?? saved;
  const failure = error && !isFetching ? toFailure(error) : undefined;

  if (sale && hasPin(sale) && failure?.status !== 404) {
    return (
      <SalePage
        key={saleId}
        sale={sale}
        routeDate={date}
        offline={!online || failure?.code === 'offline'}
      />
    );
  }

  const whyNot = (): ReactElement => {
    if (failure?.status === 404) {
      return (
        <EmptyState
          icon="tag-off-outline"
          title={t('finding.detail.gone')}
          hint={t(
            failure.code === 'sale_removed' ? 'finding.detail.removed' : 'finding.detail.goneHint',
          )}
        >
          <PillButton
            label={t('finding.detail.findOthers')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
          />
        </EmptyState>
      );
    }
    if (sale && sale.source !== 'detected') {
      const { source } = sale;
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('finding.detail.draft')}
          hint={t('finding.detail.draftHint')}
        >
          <PillButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('SaleForm', { source, saleId })}
          />
        </EmptyState>
      );
    }
    return failure ? <FailureState error={failure} onRetry={refetch} /> : <LoadingState />;
  };

  return <Screen title={t('finding.detail.title')}>{whyNot()}</Screen>;
};
