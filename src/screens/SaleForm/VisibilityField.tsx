import { VISIBILITIES } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FieldGroup } from '../../components/posting/FieldGroup';
import { usePostingField } from '../../components/posting/usePostingField';

const ICONS = {
  private: 'eye-off-outline',
  public: 'earth',
  release10am: 'clock-outline',
} as const;

export const VisibilityField = (): ReactElement => {
  const { t } = useTranslation();
  const { value, onChange } = usePostingField('visibility');
  return (
    <FieldGroup role="radiogroup" label={t('selling.visibility.label')}>
      <View>
        {VISIBILITIES.map(visibility => (
          <ChoiceRow
            key={visibility}
            icon={ICONS[visibility]}
            label={t(`selling.visibility.${visibility}.label`)}
            hint={t(`selling.visibility.${visibility}.hint`)}
            selected={visibility === value}
            onPress={() => onChange(visibility)}
          />
        ))}
      </View>
    </FieldGroup>
  );
};
