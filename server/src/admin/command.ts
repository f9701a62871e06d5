import { parseArgs } from 'node:util';
import type { z } from 'zod';
import type { Services } from '../services';
import type { PrintLines } from './terminal';

export type RunCommand = (services: Services, printLines: PrintLines) => Promise<void>;

export interface Command {
  usage: string;
  summary: string;
  /** Throws if `args` are invalid, before the database is opened. */
  parseArguments(args: string[]): RunCommand;
}

interface Definition<Input extends z.ZodObject> extends Pick<Command, 'usage' | 'summary'> {
  /** Each field is an option such as `--url`, apart from the one that `positional` names. */
  input: Input;
  positional?: keyof Input['shape'] & string;
  run(services: Services, input: z.infer<Input>, printLines: PrintLines): Promise<void>;
}

export const defineCommand = <Input extends z.ZodObject>({
  input,
  positional,
  run,
  ...help
}: Definition<Input>): Command => ({
  ...help,
  parseArguments: args => {
    const names = Object.keys(input.shape).filter(name => name !== positional);
    const options = Object.fromEntries(names.map(name => [name, { type: 'string' } as const]));
    const { values, positionals } = parseArgs({ args, options, allowPositionals: !!positional });
    if (positionals.length > 1) {
      throw new Error(`Give one ${positional} at a time.`);
    }
    const { data, error } = input.safeParse(
      { ...values, ...(positional && { [positional]: positionals[0] }) },
      { error: issue => (issue.input === undefined ? 'It is missing.' : undefined) },
    );
    if (error) {
      const [{ path, message }] = error.issues;
      throw new Error(`Check the ${path.join('.')}. ${message}`);
    }
    return (services, printLines) => run(services, data, printLines);
  },
});
