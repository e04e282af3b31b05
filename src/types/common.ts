/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date as `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export type Unsubscribe = () => void;

export interface Size {
  width: number;
  height: number;
}
