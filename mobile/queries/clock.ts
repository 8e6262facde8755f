import { DAY_MS, dayAt, MINUTE_MS, type Day, type Instant } from "@field/core";
import type { SyncEngine } from "@field/sync";
import dayjs from "dayjs";
import { useCallback, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useEngine } from "@/contexts/services";
import { useFormat } from "@/locales/format";
import { onForeground } from "@/utils/foreground";

const TICK_MS = 20_000;
const HOUR_MS = 60 * MINUTE_MS;

function useClock<Reading>(read: (engine: SyncEngine) => Reading): Reading {
  const engine = useEngine();
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(notify, TICK_MS);
      // A sync, or the user's answer about the date, may correct the clock.
      const subscriptions = [engine.on("status", notify), onForeground(notify), () => clearInterval(timer)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [engine],
  );
  return useSyncExternalStore(subscribe, () => read(engine));
}

/** The organisation's date by the corrected clock. It turns over at midnight. */
export const useToday = (): Day => useClock((engine) => engine.today());

interface When {
  /** The corrected clock, to the minute, in epoch milliseconds. */
  now: number;
  /** 3 days ago */
  ago(instant: Instant): string;
  /** 6 Jan */
  date(instant: Instant): string;
  /** 14:05 */
  time(instant: Instant): string;
  /** 6 Jan, 14:05 */
  dateTime(instant: Instant): string;
}

/** Moments in words, in the organisation's zone. They stay true as time passes. */
export function useWhen(): When {
  const { t } = useTranslation();
  const format = useFormat();
  const engine = useEngine();
  const now = useClock((clock) => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
  const date = (instant: Instant): string => format.date(dayAt(Date.parse(instant), engine.utcOffsetMinutes));
  const time = (instant: Instant): string =>
    dayjs.utc(instant).add(engine.utcOffsetMinutes, "minute").format("HH:mm");
  function ago(instant: Instant): string {
    const elapsed = engine.now() - Date.parse(instant);
    if (elapsed >= DAY_MS) return t("common.time.daysAgo", { count: Math.floor(elapsed / DAY_MS) });
    if (elapsed >= HOUR_MS) return t("common.time.hoursAgo", { count: Math.floor(elapsed / HOUR_MS) });
    if (elapsed >= MINUTE_MS) return t("common.time.minutesAgo", { count: Math.floor(elapsed / MINUTE_MS) });
    return t("common.time.justNow");
  }
  return { now, ago, date, time, dateTime: (instant) => `${date(instant)}, ${time(instant)}` };
}
