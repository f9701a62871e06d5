import { addressCommands } from './addresses';
import type { RunCommand } from './command';
import { moderationCommands } from './moderation';
import { sponsorCommands } from './sponsors';
import type { PrintLines } from './terminal';

const commands = new Map(
  Object.entries({ ...moderationCommands, ...sponsorCommands, ...addressCommands }),
);

export const printHelp = (printLines: PrintLines): void => {
  printLines("Usage: npm run admin -- COMMAND, with the server's settings in the environment.", '');
  for (const [name, { usage, summary }] of commands) {
    printLines(`${name} ${usage}`.trim(), `    ${summary}`);
  }
};

/** Throws if `commandName` is unknown or `args` are invalid. */
export const parseCommand = (commandName: string, args: string[]): RunCommand => {
  const command = commands.get(commandName);
  if (!command) {
    const commandNames = [...commands.keys()].join(', ');
    throw new Error(`Unknown command "${commandName}". Use one of ${commandNames}.`);
  }
  return command.parseArguments(args);
};
