import { type Sale, thumbnailOf } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSaleDay } from '../libs/hooks/useSaleDay';
import { radius, space, themedStyles } from '../libs/theme';
import { formatClockTime } from '../libs/utils/format.utils';
import { AppText } from './AppText';
import { iconOfSale } from './kindIcons';
import { Photo } from './Photo';

interface Props {
  sale: Sale;
  style: StyleProp<ViewStyle>;
}

/** The cover's thumbnail with the start-time tag. */
export const SaleCover = ({ sale, style }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { start } = useSaleDay(sale);
  const [cover] = sale.photoUrls;
  const ended = sale.status === 'ended';
  return (
    <View>
      <Photo url={cover && thumbnailOf(cover)} icon={iconOfSale(sale)} style={style} />
      <AppText
        variant="tag"
        tone={ended ? 'onMain' : 'onAccent'}
        maxFontSizeMultiplier={1.3}
        style={[styles.tag, ended && styles.ended]}
      >
        {ended ? t('finding.ended') : formatClockTime(start)}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.accent,
  },
  ended: { backgroundColor: colors.main },
}));
