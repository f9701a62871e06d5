import { geocodeQuerySchema, MAX_LENGTH, type Place } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from './PillButton';
import { Row } from './Row';
import { TextField } from './TextField';
import { useAttempt } from '../libs/hooks/useAttempt';
import { useLazyGeocodeQuery } from '../services/sales.service';
import { useAppSelector } from '../store/hooks';
import { selectOrigin } from '../store/location/location.slice';

interface Props {
  label: string;
  locked?: boolean;
  onPlace(place: Place): void;
}

export const PlaceForm = ({ label, locked, onPlace }: Props): ReactElement => {
  const { t } = useTranslation();
  const [geocode] = useLazyGeocodeQuery();
  const near = useAppSelector(selectOrigin);
  const [text, setText] = useState('');
  const [namesakes, setNamesakes] = useState<Place[]>([]);
  const { attempt, refuse, busy, problem } = useAttempt();

  const lookUp = async (q: string): Promise<void> => {
    const places = await geocode({ q, near }).unwrap();
    const best = places.filter(place => place.precision === places[0].precision);
    setNamesakes(best.length > 1 ? best : []);
    if (best.length === 0) {
      refuse(t('finding.place.notFound'));
    } else if (best.length === 1) {
      onPlace(best[0]);
    }
  };

  const submit = (): unknown => {
    const query = geocodeQuerySchema.safeParse({ q: text }).data;
    return query ? attempt(() => lookUp(query.q)) : refuse(t('finding.place.missing'));
  };

  return (
    <>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={problem}
        maxLength={MAX_LENGTH.address}
        autoComplete="postal-code"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {namesakes.map(place => (
        <Row
          key={place.label}
          icon="map-marker-outline"
          label={place.label}
          onPress={() => onPlace(place)}
        />
      ))}
      <PillButton label={t('finding.place.submit')} locked={locked} busy={busy} onPress={submit} />
    </>
  );
};
