import type { BrowserContext, Route } from '@playwright/test';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulator-settings';

const LOOPBACK_HOSTNAMES = ['localhost', LOOPBACK_HOST];
const HOT_RELOAD_PATHS = ['/hot', '/message'];

type EmulatorState = 'reachable' | 'refusing' | 'unresponsive';

export interface NetworkControl {
  /** Affects new requests to the emulators only, so the page stays online and can be reloaded. */
  setEmulatorState(state: EmulatorState): Promise<void>;
  /** Blocks every request and tells the open pages, which then cannot be reloaded. */
  setOffline(isOffline: boolean): Promise<void>;
}

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

function isEmulatorUrl(url: URL): boolean {
  return Object.values(EMULATOR_PORTS).includes(Number(url.port));
}

/** Runs in the page. */
function setBrowserOnline(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Aborts every request that would leave loopback, and disconnects Metro's hot reloading. */
export async function installNetworkControl(context: BrowserContext): Promise<NetworkControl> {
  await context.route(isExternalUrl, (route) => route.abort());
  await context.routeWebSocket(
    (url) => HOT_RELOAD_PATHS.includes(url.pathname),
    // A routed socket stays open without reaching the server.
    () => {},
  );

  // On a computer without a network, Chromium always reports offline and fires no connectivity event.
  await context.addInitScript(setBrowserOnline, true);

  const pendingRoutes: Route[] = [];
  return {
    async setOffline(isOffline) {
      await context.setOffline(isOffline);
      for (const page of context.pages()) await page.evaluate(setBrowserOnline, !isOffline);
    },

    async setEmulatorState(state) {
      await Promise.all(pendingRoutes.splice(0).map((route) => route.abort()));
      await context.unroute(isEmulatorUrl);
      if (state === 'refusing')
        await context.route(isEmulatorUrl, (route) => route.abort('connectionrefused'));
      if (state === 'unresponsive') await context.route(isEmulatorUrl, (route) => pendingRoutes.push(route));
    },
  };
}
