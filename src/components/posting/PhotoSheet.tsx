import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet/Sheet';
import { SwitchRow } from '../SwitchRow';
import { UncroppedPhoto } from '../UncroppedPhoto';

interface Props {
  uri: string;
  index: number;
  supportsStreetView: boolean;
  isStreetView: boolean;
  onStreetViewChange(isStreetView: boolean): void;
  onMakeCover(): void;
  onRemove(): void;
  onClose(): void;
}

export const PhotoSheet = (props: Props): ReactElement => {
  const { t } = useTranslation();
  const title = t('selling.photos.numbered', { number: props.index + 1 });
  return (
    <Sheet title={title} onClose={props.onClose}>
      <View>
        <UncroppedPhoto url={props.uri} label={title} />
        {props.supportsStreetView && (
          <SwitchRow
            label={t('selling.photos.street')}
            hint={t('selling.photos.streetHint')}
            on={props.isStreetView}
            onChange={props.onStreetViewChange}
          />
        )}
      </View>
      {props.index > 0 && (
        <PillButton label={t('selling.photos.makeCover')} onPress={props.onMakeCover} />
      )}
      <PillButton kind="danger" label={t('selling.photos.remove')} onPress={props.onRemove} />
    </Sheet>
  );
};
