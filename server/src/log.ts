import { pino } from "pino";

/** Never give it what users sent: no text, file name, password or token. */
export const log = pino({ base: null });
