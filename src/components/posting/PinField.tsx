import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getValidPin } from '../../libs/utils/pin.utils';
import type { Posting } from '../../types/posting.types';
import { PinPicker } from '../PinPicker/PinPicker';
import { usePostingField } from './usePostingField';

export const PinField = ({ isArea }: { isArea: boolean }): ReactElement => {
  const { value: pin, onChange, error, containerRef } = usePostingField('pin');
  const [address, kind] = useWatch<Posting, ['address', 'kind']>({ name: ['address', 'kind'] });
  return (
    <View ref={containerRef} collapsable={false}>
      <PinPicker
        address={address}
        pin={getValidPin({ pin, address })}
        previousPin={pin}
        kind={kind}
        isArea={isArea}
        // An empty address shows its own error.
        hasError={error !== undefined && address.trim() !== ''}
        onChange={point => onChange({ ...point, address })}
      />
    </View>
  );
};
