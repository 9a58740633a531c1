export const isIos = globalThis.platform.name === 'ios';

const insets = {top: 47, bottom: 34, left: 0, right: 0};

export const USUAL = {width: 390, height: 844, keyboardHeight: 336, insets};
export const SMALL = {width: 320, height: 568, keyboardHeight: 253, insets};
