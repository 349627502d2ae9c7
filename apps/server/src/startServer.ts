import { createMailer } from "./auth/email/mailer.ts";
import { deriveKeys } from "./auth/keys.ts";
import { configuredProviders } from "./auth/social/configuredProviders.ts";
import { scheduleCleanUp } from "./cleanUp.ts";
import { createApi } from "./createApi.ts";
import { openDatabase } from "./database/openDatabase.ts";
import { prepareMediaDir } from "./media/snapshotFiles.ts";
import { blameSetting } from "./runProgram.ts";
import type { Settings } from "./settings.ts";

/** Migrates, then listens. `stop` lets running requests and a running clean-up finish. */
export async function startServer(settings: Settings, now: () => Date) {
  await prepareMediaDir(settings.MEDIA_DIR).catch(blameSetting("MEDIA_DIR"));
  const backend = {
    db: await openDatabase(settings),
    mediaDir: settings.MEDIA_DIR,
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    providers: configuredProviders(settings),
    appLinks: settings.APP_LINKS,
    keys: await deriveKeys(settings.TOKEN_SECRET),
    now,
  };

  const api = createApi(settings).decorate("backend", backend);
  const url = await api
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blameSetting("HOST or PORT"));
  const stopCleanUp = scheduleCleanUp(backend, api.log);

  async function stop() {
    await Promise.all([api.close(), stopCleanUp()]);
    await backend.db.end();
    api.log.info("Server stopped");
  }

  return { url, api, stop };
}
