import { SALE_KINDS } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldGroup } from '../../components/posting/FieldGroup';
import { usePostingField } from '../../components/posting/usePostingField';

export const KindField = (): ReactElement => {
  const { t } = useTranslation();
  const { value, onChange } = usePostingField('kind');
  return (
    <FieldGroup role="radiogroup" label={t('selling.form.kind')}>
      <View style={styles.chips}>
        {SALE_KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`selling.form.kinds.${kind}`)}
            spokenLabel={t(`common.kinds.${kind}`)}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
