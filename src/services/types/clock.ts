export interface Clock {
  getEpochMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}
