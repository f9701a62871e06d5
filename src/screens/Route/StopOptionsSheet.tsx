import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  moveStop,
  navigateToStop,
  type RouteStop,
  selectRouteStops,
  unstarStop,
} from '../../store/plan';
import type { AppThunk } from '../../types/store.types';

interface Props {
  date: string;
  stop: RouteStop;
  onClose(): void;
}

/** Actions on one stop, including reordering without a drag gesture. */
export const StopOptionsSheet = ({ date, stop, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stops = useAppSelector(state => selectRouteStops(state, date));
  const { sale } = stop;
  const index = stop.number - 1;
  const nextStopIndex = stops.findIndex(({ visited }) => !visited);

  const closeAndDispatch = (thunk: AppThunk<unknown>): void => {
    onClose();
    dispatch(thunk);
  };
  const moveToIndex = (targetIndex: number): void => {
    closeAndDispatch(moveStop(date, sale.id, targetIndex));
    AccessibilityInfo.announceForAccessibility(
      t('route.stop.moved', { title: sale.title, number: targetIndex + 1 }),
    );
  };

  const options = [
    {
      name: 'directions',
      icon: 'navigation-variant-outline',
      available: true,
      onPress: () => closeAndDispatch(navigateToStop(date, sale)),
    },
    {
      name: 'visitNext',
      icon: 'arrow-collapse-up',
      available: !stop.visited && index > nextStopIndex,
      onPress: () => moveToIndex(nextStopIndex),
    },
    {
      name: 'moveUp',
      icon: 'arrow-up',
      available: index > 0,
      onPress: () => moveToIndex(index - 1),
    },
    {
      name: 'moveDown',
      icon: 'arrow-down',
      available: index < stops.length - 1,
      onPress: () => moveToIndex(index + 1),
    },
    {
      name: 'remove',
      icon: 'star-off-outline',
      available: true,
      onPress: () => closeAndDispatch(unstarStop(date, sale)),
    },
  ] as const;

  return (
    <Sheet title={sale.title} onClose={onClose}>
      <View>
        {options
          .filter(option => option.available)
          .map(({ name, icon, onPress }) => (
            <Row
              key={name}
              icon={icon}
              label={t(`route.stop.${name}`)}
              end={false}
              onPress={onPress}
            />
          ))}
      </View>
    </Sheet>
  );
};
