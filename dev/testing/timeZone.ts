/** Defined by timeZoneEnvironment.js. */
declare const setProcessTimeZone: (name: string) => void;

/** Sets the IANA time zone until the current test ends. */
export function setTimeZone(name: string): void {
  setProcessTimeZone(name);
}
