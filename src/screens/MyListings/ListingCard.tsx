import { getAudience, type Audience, type OwnSale, thumbnailOf } from '@saturhaul/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { iconOfSale } from '../../components/kindIcons';
import { LockBadge } from '../../components/LockBadge';
import { Photo } from '../../components/Photo';
import { Tappable } from '../../components/Tappable';
import { radius, space, themedStyles } from '../../libs/theme';
import { formatAudience, formatSchedule } from '../../libs/utils/listing.utils';
import { selectNow } from '../../store/clock/clock.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/session.slice';

const BUTTON_ICONS = {
  edit: 'pencil-outline',
  sign: 'printer-outline',
  share: 'share-variant-outline',
  analytics: 'chart-bar',
  delete: 'trash-can-outline',
} as const;

type ButtonAction = keyof typeof BUTTON_ICONS;
export type ListingAction = ButtonAction | 'open';

interface Props {
  sale: OwnSale;
  onAction(action: ListingAction, sale: OwnSale): void;
}

/** Omits the sign and share actions for a sale that other users can't visit. */
const getButtonActions = ({ type }: Audience): ButtonAction[] => {
  if (type === 'draft' || type === 'private' || type === 'endsBeforeRelease') {
    return ['edit', 'delete'];
  }
  return type === 'ended'
    ? ['edit', 'analytics', 'delete']
    : ['edit', 'sign', 'share', 'analytics', 'delete'];
};

const ListingCardView = ({ sale, onAction }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPremium = useAppSelector(selectIsPremium);
  const audience = useAppSelector(state => getAudience(sale, selectNow(state)), shallowEqual);
  const [coverUrl] = sale.photoUrls;
  return (
    <View style={styles.card}>
      <Tappable
        onPress={() => onAction(audience.type === 'draft' ? 'edit' : 'open', sale)}
        style={styles.summary}
      >
        <Photo
          url={coverUrl && thumbnailOf(coverUrl)}
          icon={iconOfSale(sale)}
          style={styles.photo}
        />
        <View style={styles.details}>
          <AppText variant="title" numberOfLines={2}>
            {sale.title}
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {sale.address}
          </AppText>
          <AppText variant="detail" tone="muted">
            {formatSchedule(sale.days)}
          </AppText>
          <AppText variant="detailStrong" tone={audience.type === 'ended' ? 'muted' : 'accentText'}>
            {formatAudience(audience)}
          </AppText>
        </View>
      </Tappable>
      <View style={styles.buttons}>
        {getButtonActions(audience).map(button => {
          const action = t(`selling.listings.actions.${button}`);
          const isLocked = button === 'analytics' && !isPremium;
          return (
            <Tappable
              key={button}
              label={t('selling.listings.actionOn', { action, title: sale.title })}
              locked={isLocked}
              onPress={() => onAction(button, sale)}
              style={styles.button}
            >
              <View>
                <Icon name={BUTTON_ICONS[button]} size={20} />
                {isLocked && <LockBadge style={styles.lock} />}
              </View>
              <AppText variant="caption">{action}</AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

export const ListingCard = memo(ListingCardView);

const useStyles = themedStyles(colors => ({
  card: { marginTop: space.md, borderRadius: radius.card, backgroundColor: colors.card },
  summary: { flexDirection: 'row', gap: space.md, padding: space.md },
  photo: { width: 80, height: 80, borderRadius: radius.thumbnail },
  details: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 2, borderColor: colors.page },
  button: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  lock: { position: 'absolute', top: -4, left: 16 },
}));
