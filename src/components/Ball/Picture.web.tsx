import type {PictureProps} from './props';

/** react-native-web's Image is three elements, and draws again once it has loaded. */
export const Picture = ({source, size}: PictureProps) => (
  <img
    alt=""
    src={String(source)}
    width={size}
    height={size}
    draggable={false}
  />
);
