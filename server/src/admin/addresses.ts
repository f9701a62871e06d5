import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod';
import { loadAddresses } from '../geocoding/loadAddresses';
import { defineCommand } from './command';

const PROGRESS_INTERVAL_MS = 1000;

const formatRowCounts = ({ loaded, skipped }: { loaded: number; skipped: number }): string =>
  `${loaded.toLocaleString('en')} loaded, ${skipped.toLocaleString('en')} skipped`;

export const addressCommands = {
  'load-addresses': defineCommand({
    usage: 'FILE',
    summary: 'Load a CSV with the columns number, street, city, region, postcode, lat and lon.',
    input: z.object({ file: z.string() }),
    positional: 'file',
    run: async ({ db, clock }, { file }, printLines) => {
      // npm runs its scripts in the project's root, wherever it was called.
      const path = resolve(process.env.INIT_CWD ?? '.', file);
      const { size } = await stat(path);
      const csv = createReadStream(path);
      let shownAt = 0;
      const total = await loadAddresses(db, csv, progress => {
        if (clock.now() - shownAt >= PROGRESS_INTERVAL_MS) {
          shownAt = clock.now();
          // A pipe has no size.
          printLines(
            formatRowCounts(progress) +
              (size ? ` (${Math.floor((100 * csv.bytesRead) / size)}%)` : ''),
          );
        }
      });
      printLines(`Done: ${formatRowCounts(total)}.`);
    },
  }),
};
