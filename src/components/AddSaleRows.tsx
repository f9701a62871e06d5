import { useNavigation } from '@react-navigation/native';
import type { NewSale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from './Row';

export const AddSaleRows = ({ onChosen }: { onChosen?(): void }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (source: NewSale['source']): void => {
    onChosen?.();
    navigation.navigate('SaleForm', { source });
  };
  return (
    <View>
      <Row
        icon="tag-plus-outline"
        label={t('account.you.addSale')}
        hint={t('account.you.addSaleHint')}
        onPress={() => openForm('listing')}
      />
      <Row
        icon="map-marker-plus-outline"
        label={t('account.you.addAddress')}
        hint={t('account.you.addAddressHint')}
        onPress={() => openForm('contributed')}
      />
    </View>
  );
};
