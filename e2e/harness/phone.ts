import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import type { Staff } from "../../server/test/client";
import type { Server } from "./server";

const isApi = ({ pathname }: URL) => !/^\/$|\.(js|css|html|ttf|wasm|png|ico|webmanifest)$/.test(pathname);
const refuse = (route) => route.abort("connectionrefused");

export type SignInServer = Pick<Server, "url" | "codeFor">;

/** The app in one browser profile. Screens under the top one stay in the page, so locators keep to what is visible. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly server: SignInServer,
  ) {}

  /** A string matches the whole text or name; a pattern, any part. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  control(name: string | RegExp, role: Parameters<Page["getByRole"]>[0] = "button") {
    return this.page.getByRole(role, { name, exact: true });
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** The last match is the one on top: a dialog's button, and not the row that opened it. */
  tap(name: string | RegExp, role?: Parameters<Page["getByRole"]>[0]) {
    return this.control(name, role).last().click();
  }

  tab(name: string) {
    return this.tap(name, "tab");
  }

  /** From a dropdown. */
  async choose(label: string, option: string | RegExp) {
    await this.tap(new RegExp(`^${label}:`));
    await this.control(new RegExp(`^${label}$`), "dialog")
      .getByRole("radio", { name: option, exact: true })
      .click();
  }

  /** Goes back to the tabs, and to the first of them. */
  async home() {
    while (!(await this.page.getByRole("tablist").isVisible())) await this.tap(/^(Back|वापस)$/);
    await this.page.getByRole("tab").first().click();
  }

  async openSettings() {
    await this.home();
    await this.page.getByRole("tab").last().click();
    await this.tap(/^(Settings|सेटिंग)/);
  }

  /** The sync badge, on Home and in Settings. */
  get badge() {
    return this.page.getByTestId("sync-badge").filter({ visible: true });
  }

  open() {
    return this.page.goto(this.server.url);
  }

  /** By the printed code, as far as Home after its first sync. */
  async signIn(who: Staff | string, timeout = 60_000) {
    const email = typeof who === "string" ? who : who.user.email;
    if (!this.page.url().startsWith(this.server.url)) await this.open();
    await this.page.getByRole("textbox", { name: /^(Email|ईमेल)$/ }).fill(email);
    await this.tap(/^(Send code|OTP भेजें)$/);
    await this.page
      .getByRole("textbox", { name: /^(One-time code|OTP)$/ })
      .fill(await this.server.codeFor(email));
    await this.tap(/^(Sign in|लॉग इन करें)$/);
    await expect(this.badge).toContainText(/Last synced|पिछला सिंक/, { timeout });
  }

  async signOut() {
    await this.openSettings();
    await this.tap(/^(Sign out|लॉग आउट करें)$/);
    await this.page.getByRole("dialog").getByRole("button").first().click();
    await expect(this.page.getByRole("textbox", { name: /^(Email|ईमेल)$/ })).toBeVisible();
  }

  /** Presses Sync now, waits until nothing is pending, and returns to Home. */
  async sync() {
    await this.openSettings();
    await this.tap(/^(Sync now|अभी सिंक करें)$/);
    await expect(this.control(/^(Sync now|अभी सिंक करें)$/)).toBeEnabled();
    await expect(this.badge).toContainText(/(^|\D)0 \D.*(Last synced|पिछला सिंक)/);
    await this.home();
  }

  /** Waits until the service worker has the whole build, and answers for this page. */
  async untilCached() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  }

  /** Airplane mode. To reload in it, wait for `untilCached` first. */
  goOffline() {
    return this.page.context().setOffline(true);
  }

  /** The phone has a network and the app loads, but the API never answers. */
  cutApi() {
    return this.page.route(isApi, refuse);
  }

  /** Ends either kind of outage with a reconnect. */
  async goOnline() {
    await this.goOffline();
    await this.page.waitForFunction(() => !navigator.onLine);
    await this.page.unroute(isApi, refuse);
    await this.page.context().setOffline(false);
  }

  /** Saves test-results/screens/NAME.png. */
  async screenshot(name: string) {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.screenshot({ path: `test-results/screens/${name}.png`, animations: "disabled" });
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    expect(
      serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)),
    ).toEqual([]);
  }
}
