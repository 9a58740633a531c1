export interface Clock {
  now(): number;
  timeZone(): string;
}
