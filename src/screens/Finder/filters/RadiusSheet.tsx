import { FREE_LIMITS, limitsFor, PREMIUM_LIMITS } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAppSelector } from '../../../store/hooks';
import { selectRadiusMi } from '../../../store/search/filters.slice';
import { searchWithin } from '../../../store/search/filters.thunks';
import { selectIsPremium } from '../../../store/session/session.slice';
import { useFilterChoice } from './useFilterChoice';

const RADII_MI = [1, 3, 5, 10, FREE_LIMITS.radiusMi, 50, PREMIUM_LIMITS.radiusMi];

export const RadiusSheet = ({ onClose }: { onClose(): void }): ReactElement => {
  const { t } = useTranslation();
  const choose = useFilterChoice(onClose);
  const chosen = useAppSelector(selectRadiusMi);
  const limit = limitsFor(useAppSelector(selectIsPremium)).radiusMi;
  return (
    <Sheet title={t('finding.filters.radius')} onClose={onClose}>
      <View role="radiogroup">
        {RADII_MI.map(radiusMi => (
          <ChoiceRow
            key={radiusMi}
            label={t('finding.filters.within', { count: radiusMi })}
            selected={radiusMi === chosen}
            locked={radiusMi > limit}
            onPress={() => choose(searchWithin(radiusMi))}
          />
        ))}
      </View>
    </Sheet>
  );
};
