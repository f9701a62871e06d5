import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { navigationAppAsked, selectDirections } from '../../store/plan/directions.slice';
import { Row } from '../Row';

export const NavigationAppRow = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { app } = useAppSelector(selectDirections);
  return (
    <Row
      label={t('route.directions.title')}
      hint={app ? t(`route.directions.apps.${app}`) : t('route.directions.notChosen')}
      onPress={() => dispatch(navigationAppAsked())}
    />
  );
};
