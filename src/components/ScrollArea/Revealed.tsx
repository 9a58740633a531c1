import {useContext, useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from 'theme/layout';
import {RevealContext} from './useReveal';

interface Props {
  /** False for a panel that was there when the screen opened. */
  isWanted?: boolean;
  children: ReactNode;
}

/** A panel that a tap has just opened, and so scrolls itself into view. */
export function Revealed({isWanted = true, children}: Props) {
  const ref = useRef<View>(null);
  const revealer = useContext(RevealContext);
  useEffect(() => {
    if (isWanted) {
      revealer?.reveal(ref.current);
    }
  }, [isWanted, revealer]);
  return (
    <View ref={ref} collapsable={false} style={layout.stack}>
      {children}
    </View>
  );
}
