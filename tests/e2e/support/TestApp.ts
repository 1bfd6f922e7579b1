import { expect, type Page } from '@playwright/test';

import { DEV_SETTINGS_STORAGE_KEY, type DevSettings } from '../../../dev/app/devSettings';
import { createSampleData } from '../../../dev/seed/createSampleData';
import { adminFirestore } from '../../../dev/seed/emulatorAdmin';
import type { SeedDocuments } from '../../../dev/seed/seedTypes';
import { buildUser, seedDocuments, seedUser } from '../../../dev/seed/seedUser';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { getLocalDay, toEpochMs, type LocalDateTime } from '../../../src/domain/dates/timeZone';
import type { User } from '../../../src/domain/users/user';

interface LaunchOptions {
  /** The device's local time at launch, such as `2027-03-15T10:00`. The server keeps the real time. */
  now?: LocalDateTime;
  devSettings?: Partial<DevSettings>;
}

interface OpenOptions extends LaunchOptions {
  user?: Partial<User>;
  documents?: SeedDocuments;
  /** Adds the data of the test logins, dated relative to `now`. */
  hasSampleData?: boolean;
}

// A development server bundles the app during the first request.
const LOAD_TIMEOUT_MS = 150_000;

/** Drives the app and its simulated device in one page, for one user. */
export class TestApp {
  private seededUser?: User;
  private clockOffsetMs = 0;

  constructor(
    readonly page: Page,
    private readonly timeZone: string,
  ) {}

  get user(): User {
    if (!this.seededUser) throw new Error('app.user is set only after app.open().');
    return this.seededUser;
  }

  /** The device's current day. */
  get today() {
    return getLocalDay(Date.now() + this.clockOffsetMs, this.timeZone);
  }

  /** Opens the app with nobody signed in. */
  async launch({ now, devSettings }: LaunchOptions = {}) {
    this.clockOffsetMs = this.getClockOffsetMs(now);
    const settings: Partial<DevSettings> = {
      clockOffsetMs: this.clockOffsetMs,
      isOverlayVisible: false,
      notificationPermission: 'granted',
      ...devSettings,
    };
    await this.page.addInitScript(
      ({ key, value }) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
      { key: DEV_SETTINGS_STORAGE_KEY, value: JSON.stringify(settings) },
    );
    await this.page.goto('/', { timeout: LOAD_TIMEOUT_MS });
  }

  /** Creates a new onboarded user in the emulators, signs in, and waits for the first download. */
  async open(options: OpenOptions = {}) {
    const nowMs = Date.now() + this.getClockOffsetMs(options.now);
    const user = buildUser({ timeZone: this.timeZone, ...options.user });
    const sampleData = options.hasSampleData ? createSampleData(user, nowMs) : [];
    this.seededUser = user;

    await Promise.all([
      seedUser(user, [...sampleData, options.documents ?? {}]),
      this.launch(options),
    ]);
    await this.page.evaluate(({ email, password }) => kalendsDevControls.signIn(email, password), {
      email: user.email,
      password: TEST_PASSWORD,
    });
    await this.waitUntilReady();
    return user;
  }

  /** Restarts the app. The offline copy, the clock and airplane mode persist. */
  async reload() {
    await this.page.reload({ timeout: LOAD_TIMEOUT_MS });
    await this.waitUntilReady();
  }

  /** Opens a route directly, without tapping through the screens that lead to it. */
  async navigate(route: string, params?: object) {
    await this.page.evaluate((target) => kalendsDevControls.navigate(target.route, target.params), {
      route,
      params,
    });
  }

  async setClock(now: LocalDateTime) {
    this.clockOffsetMs = this.getClockOffsetMs(now);
    await this.updateDevSettings({ clockOffsetMs: this.clockOffsetMs });
  }

  async goOffline() {
    await this.updateDevSettings({ isAirplaneMode: true });
  }

  async goOnline() {
    await this.updateDevSettings({ isAirplaneMode: false });
  }

  async updateDevSettings(changes: Partial<DevSettings>) {
    await this.page.evaluate((value) => kalendsDevControls.updateSettings(value), changes);
  }

  listScheduledNotifications() {
    return this.page.evaluate(() => kalendsDevControls.getSettings().scheduledNotifications);
  }

  listFiredNotifications() {
    return this.page.evaluate(() => kalendsDevControls.getSettings().firedNotifications);
  }

  async tapNotification(notification: { data: Record<string, string> }) {
    await this.page.evaluate((data) => kalendsDevControls.tapNotification(data), notification.data);
  }

  /** Reads one of the user's collections from Firestore, without its tombstones. */
  async readDocuments(collectionPath: string) {
    const snapshot = await adminFirestore
      .collection(`users/${this.user.id}/${collectionPath}`)
      .get();
    return snapshot.docs
      .filter((document) => !document.get('isDeleted'))
      .map((document): Record<string, unknown> => ({ id: document.id, ...document.data() }));
  }

  async readUser() {
    return (await adminFirestore.doc(`users/${this.user.id}`).get()).data();
  }

  /** Writes to Firestore as the server would, then pulls the change into the app. */
  async writeDocuments(documents: SeedDocuments) {
    await seedDocuments(this.user.id, documents);
    await this.page.evaluate(() => kalendsDevControls.pullChanges());
  }

  private getClockOffsetMs(now?: LocalDateTime) {
    return now ? toEpochMs(now, this.timeZone) - Date.now() : 0;
  }

  private async waitUntilReady() {
    await expect
      .poll(() => this.page.evaluate(() => kalendsDevControls.isReady()), {
        message: 'the signed-in app finishes loading its data',
        intervals: [100],
        timeout: 60_000,
      })
      .toBe(true);
  }
}
