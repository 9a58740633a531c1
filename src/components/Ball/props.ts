export interface PictureProps {
  /** Metro gives a number for an imported picture, and Vite an address. */
  source: unknown;
  size: number;
}
