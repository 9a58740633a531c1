import {Image, type ImageSourcePropType} from 'react-native';
import type {PictureProps} from './props';

export const Picture = ({source, size}: PictureProps) => (
  <Image
    aria-hidden
    source={source as ImageSourcePropType}
    fadeDuration={0}
    style={{width: size, height: size}}
  />
);
