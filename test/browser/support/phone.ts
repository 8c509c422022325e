/** A test's hold on one simulated phone, and on the car that it rides in. */
import { KPH_PER_MPS, SECOND_MS, type LatLng } from '@driver-alert/core';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { Link, PhoneState, Position } from '../../../dev/app/simulator/state';

export type Place = LatLng & Partial<Position>;
type Permissions = PhoneState['permissions'];

interface Pace {
  kph?: number;
  /** Seconds of the town's clock from one fix to the next, up to 9. */
  everyS?: number;
  /** Ends the drive early: after this far, or once this holds. */
  forM?: number;
  until?: () => Promise<boolean>;
}

const COLORS = ['#E2703A', '#3A7CA5', '#5B8C5A', '#8E5572', '#D9A441', '#4F5D75'];

async function photoFile(_: unknown, index: number) {
  const create = { width: 640, height: 480, channels: 3, background: COLORS[index % 6] } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  return { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** `advanceClock` moves the one clock of the server and all phones. */
export function holdPhone(page: Page, advanceClock: (byMs: number) => Promise<void>) {
  const state = (): Promise<PhoneState> => page.evaluate(() => simulation.phone.store.getState());

  /** The car is left where the drive ends, with its speed still showing, until `park`. */
  async function drive(path: LatLng[] | null, { kph = 50, everyS = 3, forM, until }: Pace = {}) {
    await page.evaluate(
      ([path, speedKph]) => {
        simulation.car.store.setState({ speedKph });
        if (path) simulation.car.drive(path);
        else simulation.car.followRoute();
      },
      [path, kph],
    );
    let leftM = forM ?? Infinity;
    do {
      await advanceClock(everyS * SECOND_MS);
      leftM -= (kph / KPH_PER_MPS) * everyS;
    } while (
      leftM > 0 &&
      !(await until?.()) &&
      (await page.evaluate(() => simulation.car.store.getState().ahead.length > 0))
    );
    await page.evaluate(() => simulation.car.drive([]));
  }

  /** What a source has in sight on the maps: its features' properties, and where each point is. */
  const mapFeatures = (sourceId: string) =>
    page.evaluate((sourceId) => {
      const found = [...simulation.maps].flatMap((map) =>
        map
          .queryRenderedFeatures({
            layers: map.getLayersOrder().filter((id) => map.getLayer(id).source === sourceId),
          })
          .filter(({ source }) => source === sourceId)
          .map(({ properties, geometry }) => {
            if (geometry.type !== 'Point') return { ...properties };
            const [lng, lat] = geometry.coordinates;
            const { x, y } = map.project({ lng, lat });
            const { left, top } = map.getCanvas().getBoundingClientRect();
            return { ...properties, lat, lng, x: left + x, y: top + y };
          }),
      );
      // A feature comes once for each layer and tile that shows it.
      return [...new Map(found.map((one) => [one.id ?? JSON.stringify(one), one])).values()];
    }, sourceId);

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  return {
    page,
    state,
    button,
    tap: (name: string | RegExp) => button(name).click(),
    /** Text that is in sight, and not on a screen underneath. */
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    spoken: async () => (await state()).spoken,
    notifications: async () => (await state()).notifications,

    /** Gives a fix now. Like a receiver, the phone repeats it each second. Null loses the signal. */
    moveTo: (place: Place | null) => page.evaluate((to) => simulation.car.place(to), place),
    drive: (path: LatLng[], pace?: Pace) => drive(path, pace),
    /** Follows the route that the app is guiding along, through any reroute. */
    driveRoute: (pace?: Pace) => drive(null, pace),
    park: () => page.evaluate(() => simulation.car.stop()),

    /** Waits until the app listens. An empty text is silence. */
    async say(words: string) {
      await expect.poll(async () => (await state()).isListening).toBe(true);
      await page.evaluate((words) => simulation.phone.say(words), words);
    },

    /** Cuts the app's requests and socket. The page and the map's files still load. */
    setLink: (link: Link) => page.evaluate((link) => simulation.phone.setLink(link), link),
    setLocked: (isLocked: boolean) =>
      page.evaluate((isOpen) => simulation.phone.setForeground(isOpen), !isLocked),
    setPermission: (...change: [keyof Permissions, Permissions[keyof Permissions]]) =>
      page.evaluate((change) => simulation.phone.setPermission(...change), change),
    tapNotification: (id: string) =>
      page.evaluate((id) => simulation.phone.tapNotification(id), id),
    restart: () => page.reload(),

    /** Taps the button that opens the library, and picks this many photos there, after any other files. */
    async pickPhotos(buttonName: string | RegExp, count = 1, otherFiles = []) {
      const shown = button(/^(Cover photo|Photo \d)$/);
      const countBefore = await shown.count();
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(buttonName).click(),
      ]);
      const photos = await Promise.all(Array.from({ length: count }, photoFile));
      await chooser.setFiles([...otherFiles, ...photos]);
      // The form shifts as they arrive, which would make a tap miss.
      await expect(shown).toHaveCount(countBefore + count);
    },

    mapFeatures,
    /** Taps the source's pin with this id, or its first. */
    async tapPin(sourceId: string, id?: string) {
      const find = async () => (await mapFeatures(sourceId)).find((pin) => !id || pin.id === id);
      await expect.poll(find).toBeDefined();
      const { x, y } = await find();
      await page.mouse.click(x, y);
    },
  };
}
