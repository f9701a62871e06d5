import { useNavigation } from '@react-navigation/native';
import type { Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useShareLink } from '../../libs/hooks/useShareLink';
import { space, themedStyles } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session/session.slice';

interface Props {
  sale: Sale;
  /** Shows an opaque bar with the title instead of buttons that float over the photos. */
  opaque: boolean;
}

export const HEADER_HEIGHT = 56;

export const SaleHeader = ({ sale, opaque }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const { id, title, source, ownerId, visibility } = sale;
  const own = useAppSelector(selectUserId) === ownerId;
  const buttonLook = opaque ? undefined : 'onPhoto';
  return (
    <View style={[styles.bar, opaque && styles.opaque]}>
      <IconButton
        icon="chevron-left"
        look={buttonLook}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      {opaque && (
        <AppText
          aria-hidden
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {own && source !== 'detected' && (
        <IconButton
          icon="pencil-outline"
          look={buttonLook}
          label={t('common.edit')}
          onPress={() => navigation.navigate('SaleForm', { source, saleId: id })}
        />
      )}
      {visibility !== 'private' && (
        <IconButton
          icon="share-variant-outline"
          look={buttonLook}
          label={t('common.share')}
          onPress={() => shareLink(t('common.shareSale', { title }), `/s/${id}`)}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEADER_HEIGHT,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    zIndex: 1,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
    pointerEvents: 'auto',
  },
  back: { marginRight: 'auto' },
  title: { flex: 1 },
}));
