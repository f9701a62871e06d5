import {
  addDaysTo,
  dateSchema,
  MAX_SALE_DAYS,
  type OwnSale,
  type SaleDay,
} from '@saturhaul/domain';
import { USUAL_HOURS } from '../../imports/form';
import type { Settings } from '../../settings';
import type { FormState } from '../ui/fields';

export interface ListingForm extends FormState {
  /** Already stored, so that a refused form keeps them. */
  photos: string[];
  /** The address of an earlier sale whose pin can be taken. */
  suggestion?: string;
  /** It holds changes that leaving the page would lose. */
  unsaved?: boolean;
}

type Values = FormState['values'];

export const daysIn = (values: Values): SaleDay[] =>
  Array.from({ length: MAX_SALE_DAYS }, (_, index) => `days.${index}.`)
    .filter(prefix => `${prefix}date` in values)
    .map(prefix => {
      const [date, start, end] = ['date', 'start', 'end'].map(part => values[prefix + part] ?? '');
      return { date, start, end };
    });

const withDays = (values: Values, days: SaleDay[]): Values =>
  Object.fromEntries([
    ...Object.entries(values).filter(([name]) => !name.startsWith('days.')),
    ...days.flatMap((day, index) =>
      Object.entries(day).map(([part, value]) => [`days.${index}.${part}`, value]),
    ),
  ]);

/** Does what an Add a day or Remove day button asks. */
export const applyDayIntent = (values: Values): Values => {
  const days = daysIn(values).filter((_, index) => values.intent !== `removeDay.${index}`);
  if (values.intent === 'addDay') {
    const { date, ...hours } = days.at(-1) ?? { date: '', ...USUAL_HOURS };
    days.push({ ...hours, date: dateSchema.safeParse(date).success ? addDaysTo(date, 1) : '' });
  }
  return withDays(values, days);
};

const eventLink = ({ PUBLIC_URL }: Settings, eventId?: string | null): string =>
  eventId ? `${PUBLIC_URL}/e/${eventId}` : '';

export const emptyForm = (settings: Settings, id: string, eventId?: string): ListingForm => ({
  values: withDays({ id, kind: 'yard', eventId: eventLink(settings, eventId) }, [
    { date: '', ...USUAL_HOURS },
  ]),
  errors: {},
  photos: [],
});

export const formOf = (settings: Settings, sale: OwnSale): ListingForm => {
  const { kind, title, description, address, visibility, photoUrls: photos } = sale;
  const chosen = { street: sale.streetPhotoUrl ?? '', eventId: eventLink(settings, sale.eventId) };
  return {
    values: withDays({ kind, title, description, address, visibility, ...chosen }, sale.days),
    errors: {},
    photos,
  };
};
