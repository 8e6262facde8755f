import type { KeyValueStorage } from "./ports";

/** Raise it when a stored value changes shape, and give the new shape in `upgrade`. */
const VERSION = 2;

/** JSON values in AsyncStorage, one key each under a prefix. */
export class PrefixedStorage<Value extends object> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly nameOf: (value: Value) => string,
    private readonly upgrade = (value: Value, _version: number): Value => value,
  ) {}

  async load(): Promise<Value[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    const pairs = keys.length > 0 ? await this.storage.multiGet(keys) : [];
    return pairs.flatMap(([, text]) => (text ? [this.decode(text)] : []));
  }

  async put(values: Value[]): Promise<void> {
    if (values.length === 0) return;
    await this.storage.multiSet(values.map((value) => [this.keyOf(value), this.encode(value)]));
  }

  async remove(values: Value[]): Promise<void> {
    if (values.length > 0) await this.storage.multiRemove(values.map((value) => this.keyOf(value)));
  }

  encode(value: Value): string {
    return JSON.stringify({ version: VERSION, ...value });
  }

  decode(text: string): Value {
    const { version, ...value } = JSON.parse(text);
    if (version > VERSION) throw new Error("This phone's Outbox was written by a newer app");
    return version < VERSION ? this.upgrade(value, version) : value;
  }

  private keyOf(value: Value): string {
    return this.prefix + this.nameOf(value);
  }
}
