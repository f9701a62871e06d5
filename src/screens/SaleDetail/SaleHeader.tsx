import { useNavigation } from '@react-navigation/native';
import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useShareLink } from '../../libs/hooks/useShareLink';
import { space } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';

/** The discs that float over the photos. */
export const SaleHeaderButtons = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const { id, title, source, ownerId, visibility } = sale;
  const own = useAppSelector(selectUserId) === ownerId;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        look="onPhoto"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      {own && source !== 'detected' && (
        <IconButton
          icon="pencil-outline"
          look="onPhoto"
          label={t('common.edit')}
          onPress={() => navigation.navigate('SaleForm', { source, saleId: id })}
        />
      )}
      {visibility !== 'private' && (
        <IconButton
          icon="share-variant-outline"
          look="onPhoto"
          label={t('common.share')}
          onPress={() => shareLink(t('common.shareSale', { title }), `/s/${id}`)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: space.sm,
    left: space.md,
    right: space.md,
    zIndex: 1,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  back: { marginRight: 'auto' },
});
