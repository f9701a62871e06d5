import { systemClock } from '../clock';
import { isDatabaseOutage } from '../db/outage';
import { createServer } from '../server';
import { parseSettings } from '../settings';
import { parseCommand, printHelp } from './commandLine';
import { createPrinter } from './terminal';

const printLines = createPrinter(console.log);
const printErrorLines = createPrinter(console.error);

const [commandName = 'help', ...commandArgs] = process.argv.slice(2);
try {
  if (commandName === 'help' || process.argv.includes('--help')) {
    printHelp(printLines);
  } else {
    const runCommand = parseCommand(commandName, commandArgs);
    const server = await createServer(parseSettings(process.env), systemClock);
    await runCommand(server.services, printLines).finally(server.close);
  }
} catch (error) {
  const message = isDatabaseOutage(error)
    ? "Can't reach PostgreSQL. Start it, or check DATABASE_URL."
    : (error as Error).message;
  printErrorLines(...message.split('\n'));
  process.exitCode = 1;
}
