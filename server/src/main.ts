import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { parseSettings, SettingsError } from './settings';
import { scheduleSweeps } from './sweeps';

try {
  const settings = parseSettings(process.env);
  const { server, context } = await buildServer({
    settings,
    clock: { now: () => new Date() },
    pushSender: null,
    purchaseVerifier: null,
    logStream: process.stdout,
  });
  scheduleSweeps(server, context);
  closeWithGrace(async ({ err }) => {
    if (err) {
      server.log.error({ err }, 'shutting down after an uncaught error');
    }
    await server.close();
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
