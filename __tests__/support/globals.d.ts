/** Sets the process's time zone until the end of the test. Defined by TimeZoneEnvironment.js. */
declare function setTimeZone(timeZone: string): void;
