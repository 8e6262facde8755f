// Half-done forms and rolls. Android may kill the app at any time, and the server may end a session.
import type { SyncEngine } from "@field/sync";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { bestEffort, writeJson } from "@/utils/storage";

/** An open screen, as the navigator knows it. */
export interface DraftRoute {
  key: string;
  name: string;
  params?: object;
}

interface Entry {
  route: DraftRoute;
  /** Which part of the screen's state this is. A photo is stored apart, so that typing does not rewrite it. */
  part: string;
  /** The screen's place in the stack. */
  depth: number;
  value: unknown;
}

interface Account {
  serverUrl: string;
  user: { id: string };
}

/** Where 0.1.0 kept a student form behind the camera. It may still hold a child's name. */
const FIRST_RELEASE_DRAFT = "studentDraft";

const prefixOf = ({ serverUrl, user }: Account): string => `draft ${serverUrl} ${user.id} `;

async function keysOf(account: Account): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)));
}

/** For a chosen sign-out or a disabled account. A session that merely ended keeps them. */
export function wipeDrafts(account: Account): Promise<unknown> {
  return bestEffort(keysOf(account).then((keys) => AsyncStorage.multiRemove([...keys, FIRST_RELEASE_DRAFT])));
}

/** The child whom a draft is about. A roll holds nothing but ids, and is about none. */
function studentIdOf({ route, value }: Entry): string | undefined {
  type Named = { studentId?: string } | null | undefined;
  return (value as Named)?.studentId ?? (route.params as Named)?.studentId;
}

/** One user's drafts. Each lasts as long as its screen is open. */
export class Drafts {
  private constructor(
    private readonly prefix: string,
    private readonly entries: Map<string, Entry>,
  ) {}

  /** Drafts that cannot be read must not keep the app from opening. */
  static async open(account: Account): Promise<Drafts> {
    const entries = await keysOf(account)
      .then((keys) => AsyncStorage.multiGet(keys))
      .then((pairs) => pairs.map(([key, json]) => [key, JSON.parse(json ?? "") as Entry] as const))
      .catch(() => []);
    return new Drafts(prefixOf(account), new Map(entries));
  }

  /** The screens to open again, lowest first. */
  get routes(): DraftRoute[] {
    const entries = [...this.entries.values()].sort((a, b) => a.depth - b.depth);
    return [...new Map(entries.map(({ route }) => [route.key, route])).values()];
  }

  read(route: DraftRoute, part: string): unknown {
    return this.entries.get(this.keyOf(route, part))?.value;
  }

  /** An undefined value removes that part. */
  keep(entry: Entry): void {
    const key = this.keyOf(entry.route, entry.part);
    if (entry.value === undefined) return this.remove(key);
    this.entries.set(key, entry);
    void bestEffort(writeJson(key, entry));
  }

  dropClosed(open: readonly { key: string }[]): void {
    for (const [key, { route }] of this.entries) {
      if (!open.some((other) => other.key === route.key)) this.remove(key);
    }
  }

  /** Drops what was typed about a child who has been deleted, or whom the user no longer sees. */
  async dropErased(engine: SyncEngine): Promise<void> {
    for (const [key, entry] of [...this.entries]) {
      const id = studentIdOf(entry);
      if (!id) continue;
      const { downloaded } = engine.status;
      // Head office holds no students, so the read fails.
      const [student] = await engine.read("students", { id }).catch(() => []);
      if (student ? student.status === "deleted" : downloaded) this.remove(key);
    }
  }

  private keyOf(route: DraftRoute, part: string): string {
    return `${this.prefix}${route.key} ${part}`;
  }

  private remove(key: string): void {
    if (this.entries.delete(key)) void bestEffort(AsyncStorage.removeItem(key));
  }
}
