/** Long work that yields the share done, so that its caller can let a screen draw. */
export type Progressing<Outcome> = Generator<number, Outcome, void>;
