import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

// Libraries quote what they were given. Any word that could be an e-mail address, a path or URL,
// a coordinate or a token is left out.
const PERSONAL = /@|%40|\/|\d\.\d{2}|[\w-]{22}/;
const OWN_ADDRESS = /^Server listening at /;

const scrub = (text: string): string =>
  text.replace(/\S+/g, word => (PERSONAL.test(word) ? '[hidden]' : word));

const describeError = ({ name, code, message = '', stack = '' }: FastifyError) => ({
  type: name,
  code,
  message: scrub(message),
  stack: (stack.replace(message, '').match(/^ +at .*$/gm) ?? []).join('\n'),
});

/** Logs name a call by its pattern, such as `/sales/:id`, since URLs hold tokens and positions. */
export const loggerOptions = ({ LOG_LEVEL }: Settings): FastifyServerOptions['logger'] => ({
  level: LOG_LEVEL,
  serializers: {
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
    err: describeError,
    msg: (text: unknown) => (OWN_ADDRESS.test(String(text)) ? text : scrub(String(text))),
  },
});
