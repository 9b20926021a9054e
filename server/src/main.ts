import { SECOND_MS } from '@bavn/protocol';
import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { DatabaseUnavailableError } from './db/DatabaseUnavailableError';
import { buildMetricsServer } from './metrics/buildMetricsServer';
import { listAlarmDirectories } from './recordings/mediaFiles';
import { parseSettings, SettingsError } from './settings';
import { scheduleSweeps } from './sweeps';

/** Under the 30 s after which orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const { server, context } = await buildServer({
    settings,
    clock: { now: () => new Date() },
    pushSender: null,
    purchaseVerifier: null,
    logStream: process.stdout,
  });
  // Not fatal: alarms must not depend on the media volume.
  listAlarmDirectories(context).catch((err: unknown) =>
    server.log.error({ err }, 'MEDIA_DIRECTORY is not accessible'),
  );
  scheduleSweeps(server, context);

  const shutdownOptions = { delay: SHUTDOWN_TIMEOUT_MS, logger: server.log };
  closeWithGrace(shutdownOptions, async ({ err }) => {
    if (err) {
      server.log.error({ err }, 'shutting down after an uncaught error');
    }
    await server.close();
  });

  if (settings.METRICS_PORT !== undefined) {
    const metricsUrl = await buildMetricsServer(server, context)
      .listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT })
      .catch((error: Error) => {
        throw new SettingsError(`METRICS_HOST, METRICS_PORT: ${error.message}`);
      });
    server.log.info(`Metrics listening at ${metricsUrl}`);
  }
  await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: Error) => {
      throw new SettingsError(`HOST, PORT: ${error.message}`);
    });
}

try {
  await startServer();
} catch (error) {
  if (error instanceof SettingsError) {
    console.error(error.message);
  } else if (error instanceof DatabaseUnavailableError) {
    console.error(`DATABASE_URL: ${error.message}`);
  } else {
    console.error(error);
  }
  process.exit(1);
}
