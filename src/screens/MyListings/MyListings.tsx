import type { OwnSale } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { OwnSalesView } from '../../components/OwnSalesView';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { useShareLink } from '../../libs/hooks/useShareLink';
import { useDeleteSaleMutation } from '../../services/selling.service';
import { useAppDispatch } from '../../store/hooks';
import { requirePremium } from '../../store/premium/purchase.thunks';
import type { ScreenProps } from '../../types/navigation.types';
import type { ListingAction } from './ListingCard';
import { ListingList } from './ListingList';
import { SignSheet } from './SignSheet';

export const MyListings = ({ navigation }: ScreenProps<'MyListings'>): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareLink = useShareLink();
  const [deleteSale] = useDeleteSaleMutation();
  const [saleToPrint, setSaleToPrint] = useState<OwnSale>();
  const [saleToDelete, setSaleToDelete] = useState<OwnSale>();

  const addSale = (): void => navigation.navigate('SaleForm', { source: 'listing' });

  const editSale = ({ id, source }: OwnSale): void => {
    if (source !== 'detected') {
      navigation.navigate('SaleForm', { source, saleId: id });
    }
  };

  const openAnalytics = async ({ id }: OwnSale): Promise<void> => {
    if (await dispatch(requirePremium('analytics'))) {
      navigation.navigate('Analytics', { saleId: id });
    }
  };

  const handlers: Record<ListingAction, (sale: OwnSale) => void> = {
    open: ({ id }) => navigation.navigate('SaleDetail', { saleId: id }),
    edit: editSale,
    sign: setSaleToPrint,
    share: ({ id, title }) => shareLink(t('common.shareSale', { title }), `/s/${id}`),
    analytics: openAnalytics,
    delete: setSaleToDelete,
  };

  return (
    <Screen
      title={t('account.you.listings')}
      actions={<IconButton icon="plus" label={t('account.you.addSale')} onPress={addSale} />}
    >
      <OwnSalesView>
        {sales =>
          sales.length > 0 ? (
            <ListingList sales={sales} onAction={(action, sale) => handlers[action](sale)} />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t('selling.listings.empty')}
              hint={t('selling.listings.emptyHint')}
            >
              <PillButton label={t('selling.listings.addFirst')} onPress={addSale} />
            </EmptyState>
          )
        }
      </OwnSalesView>
      {saleToPrint && <SignSheet sale={saleToPrint} onClose={() => setSaleToPrint(undefined)} />}
      {saleToDelete && (
        <ConfirmSheet
          destructive
          title={t('selling.listings.deleteTitle')}
          text={t('selling.listings.deleteText', { title: saleToDelete.title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteSale(saleToDelete.id).unwrap()}
          onClose={() => setSaleToDelete(undefined)}
        />
      )}
    </Screen>
  );
};
