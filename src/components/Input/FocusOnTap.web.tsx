import type {FocusOnTapProps} from './props';

export const FocusOnTap = ({children}: FocusOnTapProps) => children(null);
