import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { NAVIGATION_APPS } from '../../services/directions.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  navigationAppChosen,
  navigationAppDismissed,
  selectDirections,
} from '../../store/plan/directions.slice';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';
import { Sheet } from '../Sheet/Sheet';

/** Mounted once at the root, and opened through the store by any screen. */
export const NavigationAppSheet = (): ReactNode => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { platform } = useDevice();
  const { app: selectedApp, question } = useAppSelector(selectDirections);
  if (question !== 'open') {
    return null;
  }
  return (
    <Sheet title={t('route.directions.title')} onClose={() => dispatch(navigationAppDismissed())}>
      <AppText tone="muted">{t('route.directions.hint')}</AppText>
      <View role="radiogroup" aria-label={t('route.directions.title')}>
        {NAVIGATION_APPS[platform].map(app => (
          <ChoiceRow
            key={app}
            label={t(`route.directions.apps.${app}`)}
            selected={app === selectedApp}
            onPress={() => dispatch(navigationAppChosen(app))}
          />
        ))}
      </View>
    </Sheet>
  );
};
