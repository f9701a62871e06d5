import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { StopNumber } from '../../components/StopNumber';
import { Tappable } from '../../components/Tappable';
import { space, themedStyles } from '../../libs/theme';
import { useAppDispatch } from '../../store/hooks';
import { checkOff, type RouteStop, undoCheckOff } from '../../store/plan';
import { StopDetails } from './StopDetails';
import type { StopEstimate } from './useRouteEstimate';

export const DRAG_DELAY_MS = 300;

interface Props {
  date: string;
  stop: RouteStop;
  /** Undefined for a visited stop. */
  estimate: StopEstimate | undefined;
  isNext: boolean;
  onOptionsPress(saleId: string): void;
}

const StopRowView = ({ date, stop, estimate, isNext, onOptionsPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const { sale, visited } = stop;
  const { title } = sale;

  return (
    <View style={[styles.row, isNext && styles.nextRow]}>
      <Tappable
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id, date })}
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.content}
      >
        <StopNumber stop={stop} />
        <View style={styles.text}>
          <AppText variant="title" tone={visited ? 'muted' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          <StopDetails date={date} sale={sale} estimate={estimate} />
        </View>
      </Tappable>
      <IconButton
        icon={visited ? 'check-circle' : 'checkbox-blank-circle-outline'}
        tone={visited ? 'accentText' : 'muted'}
        label={t(visited ? 'route.stop.undoCheckOff' : 'route.stop.checkOff', { title })}
        onPress={() =>
          visited ? dispatch(undoCheckOff(date, sale.id)) : dispatch(checkOff(date, sale))
        }
      />
      <IconButton
        icon="dots-vertical"
        tone="muted"
        label={t('route.stop.options', { title })}
        onPress={() => onOptionsPress(sale.id)}
      />
    </View>
  );
};

export const StopRow = memo(StopRowView);

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  nextRow: { backgroundColor: colors.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
}));
