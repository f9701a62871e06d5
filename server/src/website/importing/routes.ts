import { defaultVisibility } from '@saturhaul/domain';
import { z } from 'zod';
import { invalid } from '../../errors';
import { checkFields } from '../../http/checkFields';
import {
  readImportForm,
  rowsInForm,
  sharingSchema,
  USUAL_HOURS,
  type ImportForm,
} from '../../imports/form';
import { importRows } from '../../imports/importRows';
import { reviewRows } from '../../imports/review';
import { IMPORT_RATE } from '../../imports/routes';
import { MAX_SHEET_ROWS } from '../../imports/sheet/limits';
import { sheetSaleSchema, type SheetRow } from '../../imports/sheet/readSheet';
import { requireTokenOwner } from '../../imports/tokens';
import type { Routes, Services } from '../../services';
import { refuseForm } from '../refuse';
import { text } from '../text';
import { sendPage, type Page } from '../ui/page';
import { importedPage, importPage, reviewPage } from './pages';

const FIELDS = ['token', 'file', 'pasted', 'town', 'date', 'start', 'end', 'eventId'];

const carriedRowsSchema = z
  .array(sheetSaleSchema.extend({ problem: z.null() }))
  .max(MAX_SHEET_ROWS);

const carriedRows = (json = ''): SheetRow[] => {
  try {
    return carriedRowsSchema.parse(JSON.parse(json));
  } catch {
    throw invalid('rows', text.importing.reviewAgain);
  }
};

const nextStep = async (
  services: Services,
  form: ImportForm,
  signedInId?: string,
): Promise<Page> => {
  const { intent, rows: carried, ...values } = form.fields;
  const signedIn = signedInId !== undefined;
  if (intent === 'change') {
    return importPage({ values, errors: {} }, signedIn);
  }
  const userId = signedInId ?? (await requireTokenOwner(services, values.token));
  const sharing = checkFields(sharingSchema, values);
  if (intent === 'import') {
    return importedPage(
      await importRows(services, userId, carriedRows(carried), sharing),
      signedIn,
    );
  }
  const read = await rowsInForm(form);
  const rows = JSON.stringify(read.filter(row => !row.problem));
  return reviewPage(await reviewRows(services, userId, read), { ...values, rows }, sharing);
};

export const importingRoutes: Routes = async (app, { services }) => {
  app.get('/import', ({ session }, reply) => {
    const values = { ...USUAL_HOURS, visibility: defaultVisibility('contributed') };
    return sendPage(reply, importPage({ values, errors: {} }, Boolean(session)));
  });

  app.post('/import', { config: IMPORT_RATE }, async (request, reply) => {
    const { session } = request;
    const form = await readImportForm(request);
    const page = await nextStep(services, form, session?.user.id).catch(error => {
      // A page can't fill in a file input.
      const file = form.upload && text.importing.chooseAgain(form.upload.name);
      const errors = { file, ...refuseForm(reply, error, FIELDS) };
      return importPage({ values: form.fields, errors }, Boolean(session));
    });
    return sendPage(reply, page);
  });
};
