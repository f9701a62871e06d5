import { systemClock } from '../clock';
import { isDatabaseOutage } from '../db/outage';
import { createServer } from '../server';
import { parseSettings } from '../settings';
import { addressCommands } from './addresses';
import { moderationCommands } from './moderation';
import { sponsorCommands } from './sponsors';
import { inert, say } from './terminal';

const commands = new Map(
  Object.entries({ ...moderationCommands, ...sponsorCommands, ...addressCommands }),
);

const showHelp = (): void => {
  say("Usage: npm run admin -- COMMAND, with the server's settings in the environment.", '');
  commands.forEach(({ usage, summary }, name) => say(`${name} ${usage}`.trim(), `    ${summary}`));
};

const runCommand = async (name: string, args: string[]): Promise<void> => {
  const work = commands.get(name)?.prepare(args);
  if (!work) {
    throw new Error(`There is no command ${name}. Use one of ${[...commands.keys()].join(', ')}.`);
  }
  const server = await createServer(parseSettings(process.env), systemClock);
  await work(server.services).finally(server.close);
};

const [commandName = 'help', ...commandArgs] = process.argv.slice(2);
try {
  if (commandName === 'help' || process.argv.includes('--help')) {
    showHelp();
  } else {
    await runCommand(commandName, commandArgs);
  }
} catch (error) {
  const message = isDatabaseOutage(error)
    ? "Can't reach PostgreSQL. Start it, or check DATABASE_URL."
    : (error as Error).message;
  console.error(message.split('\n').map(inert).join('\n'));
  process.exitCode = 1;
}
