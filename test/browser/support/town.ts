/** One test's town: a real server with an empty database, and the phones that the test opens. */
import type { SavedWorld } from '../../../dev/app/simulation';
import type { PhoneState } from '../../../dev/app/simulator/state';
import { createMovableClock } from '../../../dev/clock';
import { openDevTown } from '../../../dev/town';
import { renderFrugally } from './frugalRendering';
import { look } from './look';
import { holdPhone, type Place } from './phone';
import { holdScreen } from './screen';
import type { Stage } from './stage';
import { WEB_APP_DIR } from './webApp';

interface PhoneOptions {
  /** By default node A, or the demo's start in Montevideo. Null gives no fix. */
  at?: Place | null;
  /** The screen that it opens on. */
  path?: string;
  /** All are granted but these. */
  permissions?: Partial<PhoneState['permissions']>;
  promptAnswer?: PhoneState['promptAnswer'];
  screen?: { width: number; height: number };
  locale?: string;
  /** For a test of the page itself with no network. */
  serviceWorkers?: 'allow';
  /** The car and camera glide at a phone's frame rate, which takes far more CPU. */
  isAnimated?: boolean;
}

export async function openTown(
  { gateway, url, openTab }: Stage,
  { region, timeZone, at },
  { startTime, settings, webAppDir = WEB_APP_DIR },
) {
  const clock = createMovableClock();
  clock.setOffsetMs(Date.parse(startTime) - Date.now());
  const parts = { url, clock, region, settings, databaseFile: ':memory:', webAppDir };
  const server = await openDevTown(parts);
  gateway.route(() => server.app);

  const tabs: Awaited<ReturnType<typeof openTab>>[] = [];
  const pageErrors: string[] = [];

  async function advanceClock(byMs: number) {
    clock.advance(byMs);
    const setClock = (offsetMs) => window.simulation?.phone.clock.setOffsetMs(offsetMs);
    const open = tabs.filter(({ page }) => !page.isClosed());
    await Promise.all(open.map(({ page }) => page.evaluate(setClock, clock.offsetMs())));
  }

  async function newPhone(options: PhoneOptions = {}) {
    const tab = await openTab({
      viewport: options.screen ?? look.screen,
      locale: options.locale ?? 'en-US',
      colorScheme: look.colorScheme,
      timezoneId: timeZone,
      reducedMotion: options.isAnimated ? 'no-preference' : 'reduce',
      serviceWorkers: options.serviceWorkers ?? 'block',
    });
    tabs.push(tab);
    const { page } = tab;
    const world: SavedWorld = {
      clockOffsetMs: clock.offsetMs(),
      car: { position: options.at === undefined ? at('A') : options.at, parksAtEnd: false },
      phone: {
        isAloud: false,
        permissions: options.permissions,
        promptAnswer: options.promptAnswer ?? 'granted',
      },
    };
    await page.addInitScript((world) => {
      if (location.host) sessionStorage.world ??= JSON.stringify(world);
    }, world);
    await page.addInitScript(renderFrugally, options.isAnimated);
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    const screen = await holdScreen(page);
    await page.goto(options.path ?? '/');
    return { ...holdPhone(page, advanceClock), ...screen };
  }

  return {
    url,
    clock,
    pageErrors,
    server,
    gateway,
    mailbox: server.mailbox,
    db: server.context.db,
    /** The position of a node of the map. */
    at: at as (node: string) => { lat: number; lng: number },
    /** Someone with no phone, who calls the API: far cheaper than a phone. Marta is a moderator. */
    person: server.signIn,
    /** A phone on which nobody has signed in. */
    newPhone,

    /** A person, signed in on a phone. */
    async phone(name: string, { path, ...options }: PhoneOptions = {}) {
      const [person, phone] = await Promise.all([server.signIn(name), newPhone(options)]);
      const mailed = await server.requestCode(name);
      await phone.page.evaluate(async (mailed) => {
        await simulation.runtime.ready;
        await simulation.runtime.session.signIn(mailed);
      }, mailed);
      if (path) await phone.page.goto(path);
      await phone.page.waitForFunction(() =>
        simulation.runtime.session.store.getState().account?.events.isLive(),
      );
      return { ...person, ...phone };
    },

    /** Moves the clock of the server and all phones, and runs the timed jobs that fall due. */
    async pass(durationMs: number) {
      await advanceClock(durationMs);
      await server.runDueJobs();
    },

    async close() {
      await Promise.all(tabs.map((tab) => tab.close()));
      // A closed tab's last requests may still be on their way.
      gateway.route(() => undefined);
      await server.close();
    },
  };
}

export type Town = Awaited<ReturnType<typeof openTown>>;
