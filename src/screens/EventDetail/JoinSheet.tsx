import type { OwnSale } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { iconOfSale } from '../../components/kindIcons';
import { OwnSalesView } from '../../components/OwnSalesView';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { formatSchedule } from '../../libs/utils/listing.utils';
import { useUpdateSaleMutation } from '../../services/selling.service';
import { useAppDispatch } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';

interface Props {
  eventId: string;
  onCreateSale(): void;
  onClose(): void;
}

const PAGE_SIZE = 20;

export const JoinSheet = ({ eventId, onCreateSale, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateSale] = useUpdateSaleMutation();
  const { attempt, problem } = useAttempt();
  const [selectedSaleId, setSelectedSaleId] = useState<string>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const joinEvent = async ({ id, title }: OwnSale): Promise<void> => {
    setSelectedSaleId(id);
    if (await attempt(() => updateSale({ id, eventId }).unwrap())) {
      dispatch(showNotice(t('events.join.done', { title })));
      onClose();
    }
  };

  const renderOptions = (sales: OwnSale[]): ReactElement => {
    const eligibleSales = sales.filter(sale => sale.status === 'live' && sale.eventId === null);
    return (
      <View>
        <Row
          icon="plus"
          label={t('events.join.withNew')}
          hint={t('account.you.addSaleHint')}
          onPress={onCreateSale}
        />
        {eligibleSales.slice(0, visibleCount).map(sale => (
          <View key={sale.id}>
            <Row
              icon={iconOfSale(sale)}
              label={sale.title}
              hint={`${sale.address}\n${formatSchedule(sale.days)}`}
              onPress={() => joinEvent(sale)}
            />
            {problem !== undefined && sale.id === selectedSaleId && (
              <Banner look="error" icon="alert-circle-outline" text={problem} />
            )}
          </View>
        ))}
        {eligibleSales.length > visibleCount && (
          <PillButton
            kind="text"
            label={t('events.join.more')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </View>
    );
  };

  return (
    <Sheet title={t('events.join.title')} onClose={onClose}>
      <OwnSalesView>{renderOptions}</OwnSalesView>
    </Sheet>
  );
};
