export interface ScreenService {
  /** Keeps the screen from sleeping, until the result is called. */
  keepAwake(): () => void;
}
