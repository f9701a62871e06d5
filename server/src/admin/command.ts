import { parseArgs } from 'node:util';
import type { z } from 'zod';
import type { Services } from '../services';

export interface Command {
  usage: string;
  summary: string;
  /** Checks the arguments, before anything is opened, and gives the work. */
  prepare(args: string[]): (services: Services) => Promise<void>;
}

interface Definition<Input extends z.ZodObject> extends Pick<Command, 'usage' | 'summary'> {
  /** Each field is an option such as `--url`, apart from the one that `positional` names. */
  input: Input;
  positional?: keyof Input['shape'] & string;
  run(services: Services, input: z.infer<Input>): Promise<void>;
}

export const defineCommand = <Input extends z.ZodObject>({
  input,
  positional,
  run,
  ...help
}: Definition<Input>): Command => ({
  ...help,
  prepare: args => {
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
    return services => run(services, data);
  },
});
