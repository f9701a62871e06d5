import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { useAttempt } from '../../libs/hooks/useAttempt';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { optimizeRoute, selectIsOptimizeLocked } from '../../store/plan';

export const OptimizeButton = ({ date }: { date: string }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isLocked = useAppSelector(state => selectIsOptimizeLocked(state, date));
  const { attempt, busy } = useAttempt();
  return (
    <PillButton
      kind="outline"
      size="compact"
      icon="auto-fix"
      label={t('route.optimize.label')}
      locked={isLocked}
      busy={busy}
      onPress={() => attempt(() => dispatch(optimizeRoute(date, navigation.isFocused)))}
    />
  );
};
