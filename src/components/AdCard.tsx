import { useNavigation } from '@react-navigation/native';
import type { SponsorCard } from '@saturhaul/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '../libs/hooks/useOpenLink';
import { radius, space, themedStyles } from '../libs/theme';
import { useGetSponsorCardsQuery } from '../services/ads.service';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { requirePremium } from '../store/premium/purchase.thunks';
import { selectIsPremium } from '../store/session/session.slice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

// A list mounts many cards, and each mount would otherwise refetch.
const CACHE_MAX_AGE_SECONDS = 600;
const PROMOTIONS = ['listing', 'keywords', 'premium'] as const;

interface LayoutProps extends Pick<SponsorCard, 'sponsor' | 'headline' | 'text'> {
  isExternalLink?: boolean;
  onPress(): void;
}

const AdLayout = ({
  sponsor,
  headline,
  text,
  isExternalLink,
  onPress,
}: LayoutProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View role="group" aria-label={t('community.ads.label')} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.badge}>
          <AppText variant="tag">{t('community.ads.label')}</AppText>
        </View>
        <AppText variant="detail" tone="muted" numberOfLines={1} style={styles.sponsor}>
          {sponsor}
        </AppText>
        <Tappable onPress={() => dispatch(requirePremium('ads'))} style={styles.row}>
          <AppText variant="detail" tone="muted" style={styles.underlined}>
            {t('community.ads.remove')}
          </AppText>
        </Tappable>
      </View>
      <Tappable role={isExternalLink ? 'link' : 'button'} onPress={onPress} style={styles.row}>
        <View style={styles.textColumn}>
          <AppText variant="title">{headline}</AppText>
          <AppText variant="detail" tone="muted">
            {text}
          </AppText>
        </View>
        <Icon name={isExternalLink ? 'open-in-new' : 'chevron-right'} size={20} tone="muted" />
      </Tappable>
    </View>
  );
};

const Promotion = ({ name }: { name: (typeof PROMOTIONS)[number] }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pressHandlers = {
    listing: () => navigation.navigate('SaleForm', { source: 'listing' }),
    keywords: () => navigation.navigate('Keywords'),
    premium: () => dispatch(requirePremium('bundle')),
  };
  return (
    <AdLayout
      sponsor={t('common.appName')}
      headline={t(`community.ads.promotions.${name}.headline`)}
      text={t(`community.ads.promotions.${name}.text`)}
      onPress={pressHandlers[name]}
    />
  );
};

/** A random sponsor card, or a promotion of the app if there is none. Renders null for premium. */
export const AdCard = (): ReactNode => {
  const styles = useStyles();
  const openLink = useOpenLink();
  const isPremium = useAppSelector(selectIsPremium);
  const { data: sponsorCards = [], isLoading } = useGetSponsorCardsQuery(undefined, {
    skip: isPremium,
    refetchOnMountOrArgChange: CACHE_MAX_AGE_SECONDS,
  });
  // In state, so that a re-render keeps the same ad.
  const [randomFraction] = useState(Math.random);
  const pickItem = <Item,>(items: readonly Item[]): Item =>
    items[Math.floor(randomFraction * items.length)];

  if (isPremium) {
    return null;
  }
  if (isLoading) {
    return <View style={styles.card} />;
  }
  if (sponsorCards.length === 0) {
    return <Promotion name={pickItem(PROMOTIONS)} />;
  }
  const sponsorCard = pickItem(sponsorCards);
  return <AdLayout {...sponsorCard} isExternalLink onPress={() => openLink(sponsorCard.url)} />;
};

const useStyles = themedStyles(colors => ({
  card: {
    // Also the height of the loading placeholder, which limits layout shift.
    minHeight: 104,
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badge: { paddingHorizontal: 5, borderWidth: 1, borderColor: colors.text, borderRadius: space.xs },
  sponsor: { flex: 1 },
  underlined: { textDecorationLine: 'underline' },
  textColumn: { flex: 1, gap: 2 },
}));
