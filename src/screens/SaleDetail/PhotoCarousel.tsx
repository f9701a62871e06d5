import type { Sale } from '@saturhaul/domain';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { iconOfSale } from '../../components/kindIcons';
import { Photo } from '../../components/Photo';
import { PillButton } from '../../components/PillButton';
import { Tappable } from '../../components/Tappable';
import { radius, space, themedStyles } from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { requirePremium } from '../../store/premium/purchase.thunks';

export const PANEL_OVERLAP = 20;
const SHARE_OF_HEIGHT = 0.4;
const HEIGHT_WITHOUT_PHOTOS = 150;
const LOCKED_PAGE = 'locked';

// Leaves vertical swipes to the page.
const swipeSideways = (gesture: CarouselPanGesture): void => {
  gesture.activeOffsetX([-10, 10]);
};

export const PhotoCarousel = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const [page, setPage] = useState(0);
  const { photoUrls, photoCount: count } = sale;
  const lockedCount = count - photoUrls.length;
  const pages = lockedCount > 0 ? [...photoUrls, LOCKED_PAGE] : photoUrls;

  if (count === 0) {
    return (
      <Photo url={undefined} icon={iconOfSale(sale)} style={{ height: HEIGHT_WITHOUT_PHOTOS }} />
    );
  }
  return (
    <View>
      <Carousel
        ref={carousel}
        data={pages}
        loop={false}
        renderWindowSize={3}
        onSnapToItem={setPage}
        onConfigurePanGesture={swipeSideways}
        style={{ width, height: height * SHARE_OF_HEIGHT }}
        renderItem={({ item, index }) =>
          item === LOCKED_PAGE ? (
            <View style={[styles.page, styles.locked]}>
              <Icon name="image-multiple-outline" size={40} tone="accentText" />
            </View>
          ) : (
            <Photo
              url={item}
              label={t('finding.detail.photo', { number: index + 1, count })}
              style={styles.page}
            />
          )
        }
      />
      {pages[page] === LOCKED_PAGE && (
        <PillButton
          label={t('finding.detail.morePhotos', { count: lockedCount })}
          locked
          onPress={() => dispatch(requirePremium('photos'))}
          style={styles.unlockButton}
        />
      )}
      {count > 1 && (
        <Tappable
          label={t('finding.detail.nextPhoto')}
          onPress={() =>
            carousel.current?.scrollTo({ index: (page + 1) % pages.length, animated: true })
          }
          style={styles.counter}
        >
          <AppText variant="tag" tone="onMain" style={styles.position}>
            {t('finding.detail.photoPosition', { number: Math.min(page + 1, pages.length), count })}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1 },
  locked: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 72,
    backgroundColor: colors.accentTint,
  },
  unlockButton: { position: 'absolute', top: '50%', alignSelf: 'center' },
  counter: {
    position: 'absolute',
    right: space.md,
    bottom: PANEL_OVERLAP,
    justifyContent: 'center',
  },
  position: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.main,
  },
}));
