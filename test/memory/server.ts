import * as domain from '@saturhaul/domain';
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createMemoryAccounts } from './accounts';
import { answerTo, refuse } from './refusal';
import { createMemorySales, TIME_ZONE } from './sales';

const PATH_PARAMETER = /[0-9a-f]{8}-[0-9a-f-]{27}|\d{4}-\d\d-\d\d/;

/** The calls for finding sales and planning a route, answered from memory by an axios adapter. */
export const createMemoryServer = (now: () => number) => {
  const accounts = createMemoryAccounts(now);
  const sales = createMemorySales(now);
  const plans = new Map<string, domain.Plan>();
  const keywords = new Map<string, domain.KeywordList>();

  const answer = ({ method, url = '', params, data, headers }: InternalAxiosRequestConfig) => {
    const token = String(headers.Authorization ?? '').replace('Bearer ', '');
    const user = token ? accounts.userOf(token) : null;
    const viewer = { userId: user?.id ?? null, premium: user?.premium ?? false };
    const body = data && JSON.parse(data);
    const key = PATH_PARAMETER.exec(url)?.[0] ?? '';

    const me = () => user ?? refuse(401, 'unauthorized');
    const subscriber = () => (me().premium ? me() : refuse(402, 'premium_required'));
    const sale = () => sales.view(key, viewer) ?? refuse(404, 'not_found');
    const ownSale = () => (me().id === sale().ownerId ? sale() : refuse(403, 'forbidden'));
    const plan = () => plans.get(me().id) ?? domain.EMPTY_PLAN;
    const keep = (changed: domain.Plan) => plans.set(me().id, changed) && changed;
    const context = {
      ...viewer,
      now: now(),
      saleOf: (id: string) => sales.view(id, viewer) as domain.Sale,
    };
    const route = (of: domain.Plan, date: string) => domain.routeOf(of, me().id, date, context);

    const calls: Record<string, () => unknown> = {
      'get /service': () => ({ provider: null, contactEmail: 'hello@saturhaul.test' }),
      'get /time-zone': () => ({ timeZone: TIME_ZONE }),
      'post /auth/email-link': () =>
        accounts.sendMail(domain.emailLinkRequestSchema.parse(body).email) && null,
      'post /auth/session': () => accounts.openSession(domain.sessionRequestSchema.parse(body)),
      'delete /auth/session': () => accounts.endSession(token) && null,
      'get /me': me,
      'get /me/sales': () => ({
        sales: sales.viewAll(viewer).filter(({ ownerId }) => ownerId === me().id),
      }),
      'get /sales': () => sales.search(viewer, domain.saleSearchSchema.parse(params)),
      'post /sales': () => sales.save(me().id, domain.newSaleSchema.parse(body)),
      'get /sales/*': sale,
      'patch /sales/*': () =>
        sales.save(me().id, domain.newSaleSchema.parse({ ...ownSale(), ...body })),
      'delete /sales/*': () => sales.remove(ownSale().id) && null,
      'post /sales/*/taps': () => domain.saleTapSchema.parse(body) && sale() && null,
      'get /plan': () => domain.snapshotOf(plan(), context),
      'put /marks/*': () =>
        domain.markOf(
          keep(domain.applyMarkChange(plan(), key, domain.markChangeSchema.parse(body), context)),
          me().id,
          key,
        ),
      'get /routes/*': () => route(plan(), key),
      'put /routes/*': () =>
        route(
          keep(domain.applyRouteChange(plan(), key, domain.routeChangeSchema.parse(body), context)),
          key,
        ),
      'post /routes/optimize': () =>
        route(
          keep(domain.applyOptimize(plan(), domain.optimizeRequestSchema.parse(body), context)),
          body.date,
        ),
      'get /keywords': () => keywords.get(subscriber().id) ?? { keywords: [] },
      'put /keywords': () =>
        keywords.set(subscriber().id, domain.keywordListSchema.parse(body)).get(me().id),
    };
    return (calls[`${method} ${url.replace(PATH_PARAMETER, '*')}`] ?? refuse(404, 'not_found'))();
  };

  const adapter: AxiosAdapter = async config => {
    let outcome;
    try {
      outcome = { status: 200, data: answer(config) };
    } catch (error) {
      outcome = answerTo(error);
    }
    const headers = { [domain.SERVER_TIME_HEADER]: String(now()) };
    const response = {
      status: outcome.status,
      statusText: '',
      data: JSON.stringify(outcome.data),
      headers,
      config,
    };
    if (config.validateStatus?.(response.status) === false) {
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
    return response;
  };

  return { adapter, accounts, sales };
};
