import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {ScreenService} from './contract';

export const screen: ScreenService = {
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
