import { dateSchema, DAY_MS, idParamsSchema, newSponsorCardSchema, toIso } from '@saturhaul/domain';
import { z } from 'zod';
import { runningSponsorCards } from '../community/sponsorCards';
import { defineCommand } from './command';

const formatLastDay = (endsAt: Date): string => toIso(endsAt.getTime() - DAY_MS).slice(0, 10);

export const sponsorCommands = {
  sponsors: defineCommand({
    usage: '',
    summary: 'Show the sponsor cards that are running.',
    input: z.object(),
    run: async (services, _input, printLines) => {
      const cards = await runningSponsorCards(services);
      for (const { id, sponsor, headline, text, url, endsAt } of cards) {
        const details = [sponsor, headline, text, url].map(line => `  ${line}`);
        printLines(
          `Card ${id}, ${endsAt ? `through ${formatLastDay(endsAt)}` : 'until ended'}`,
          ...details,
          '',
        );
      }
      printLines(`${cards.length} running.`);
    },
  }),

  'add-sponsor': defineCommand({
    usage: '--sponsor NAME --headline TEXT --text TEXT --url URL [--last-day YYYY-MM-DD]',
    summary: 'Start showing a sponsor card to free users.',
    input: newSponsorCardSchema.extend({ 'last-day': dateSchema.optional() }),
    run: async ({ db, clock }, { 'last-day': day, ...card }, printLines) => {
      const createdAt = new Date(clock.now());
      const endsAt = day ? new Date(Date.parse(day) + DAY_MS) : null;
      if (endsAt && endsAt <= createdAt) {
        throw new Error(`Check the last-day. ${day} is over.`);
      }
      const { id } = await db
        .insertInto('sponsorCards')
        .values({ ...card, createdAt, endsAt })
        .returning('id')
        .executeTakeFirstOrThrow();
      printLines(`Added card ${id}.`);
    },
  }),

  'end-sponsor': defineCommand({
    usage: 'ID',
    summary: 'Stop showing a sponsor card.',
    input: idParamsSchema,
    positional: 'id',
    run: async ({ db }, { id }, printLines) => {
      const { sponsor } = await db
        .deleteFrom('sponsorCards')
        .where('id', '=', id)
        .returning('sponsor')
        .executeTakeFirstOrThrow(() => new Error(`No sponsor card has the id ${id}.`));
      printLines(`Ended the card of ${sponsor}.`);
    },
  }),
};
