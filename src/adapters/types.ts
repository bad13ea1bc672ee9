import type { Weekday } from '@/types/dates';
import type { SqlConnection } from '@/types/sql';

export interface Clock {
  getNow(): Date;
}

export interface RegionalSettings {
  weekStart: Weekday;
  uses24HourClock: boolean;
}

/** Everything that the app needs from the device. An entry point passes the real implementations or stand-ins. */
export interface Adapters {
  openDatabase(): Promise<SqlConnection>;
  clock: Clock;
  getRegionalSettings(): RegionalSettings;
}
