import {useWindowDimensions} from 'react-native';

/** A phone scales text itself, up to each text's `maxFontSizeMultiplier`. */
export const textSize = (points: number, _maxScale: number) => points;

export const useTextScale = () => useWindowDimensions().fontScale;
