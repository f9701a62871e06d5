import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { apiClient, photoForm, picture, saleDay, saleInput } from './client';
import { realTomorrow } from './serverProcess';
import { waitUntil } from './waitUntil';

const RETRY_DELAY_MS = 20;
const MAX_ATTEMPTS = 3000;

/**
 * Starts one writer per session token. Each repeatedly uploads a photo, posts a sale with it and
 * saves a note on that sale. Requests alternate between `serverUrls` and are retried, as the app does.
 */
export const startWriteLoad = (serverUrls: string[], tokens: string[]) => {
  const acknowledged: { token: string; saleId: string; photoUrl: string; note: string }[] = [];
  const failures = new Set<string>();
  const successCounts = new Map(serverUrls.map(url => [url, 0]));
  let requestCount = 0;
  let stopping = false;

  const sendWithRetry = async (token: string, method: string, path: string, body: unknown) => {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const url = serverUrls[requestCount++ % serverUrls.length];
      const response = await apiClient(url, token)
        .call(method, path, body)
        .catch(() => null);
      if (response?.status === 200) {
        successCounts.set(url, successCounts.get(url)! + 1);
        return response.body;
      }
      failures.add(response ? `${response.status} ${response.body.error.code}` : 'no response');
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPTS} times: ${[...failures].join(', ')}.`);
  };

  const runWriter = async (token: string) => {
    const photoBytes = await picture().toBuffer();
    while (!stopping) {
      const [saleId, note] = [randomUUID(), randomUUID()];
      const { url: photoUrl } = await sendWithRetry(
        token,
        'POST',
        '/photos',
        photoForm(photoBytes),
      );
      const sale = saleInput({
        id: saleId,
        days: [saleDay(realTomorrow())],
        photoUrls: [photoUrl],
      });
      await sendWithRetry(token, 'POST', '/sales', sale);
      await sendWithRetry(token, 'PUT', `/marks/${saleId}`, { note });
      acknowledged.push({ token, saleId, photoUrl, note });
    }
  };
  const writers = Promise.all(tokens.map(runWriter));

  return {
    acknowledged,
    /** The distinct outcomes of failed attempts, such as `503 unavailable` or `no response`. */
    failures,
    /** Resolves once each of `urls` has acknowledged `count` more requests. */
    waitForWrites(urls = serverUrls, count = 20) {
      const initialCounts = new Map(successCounts);
      return waitUntil(() =>
        urls.every(url => successCounts.get(url)! >= initialCounts.get(url)! + count),
      );
    },
    async stop() {
      stopping = true;
      await writers;
    },
  };
};
