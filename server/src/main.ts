import { systemClock } from './clock';
import { isDatabaseOutage } from './db/outage';
import { createServer } from './server';
import { parseSettings } from './settings';

try {
  const server = await createServer(parseSettings(process.env), systemClock);
  await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.app.log.info({ signal }, 'shutting down');
      return server.close();
    });
  }
} catch (error) {
  console.error(
    isDatabaseOutage(error)
      ? "Saturhaul can't reach PostgreSQL. Start it, or check DATABASE_URL."
      : `Saturhaul can't start. ${(error as Error).message}`,
  );
  process.exit(1);
}
