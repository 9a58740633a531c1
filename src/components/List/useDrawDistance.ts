import {useEffect, useState} from 'react';

const STEP = 125;
const FULL = 250;

/** How far past the screen a list draws. It grows in steps, so that a tap can land between them. */
export function useDrawDistance() {
  const [isLoaded, setLoaded] = useState(false);
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (isLoaded && drawDistance < FULL) {
      const timer = setTimeout(() => setDrawDistance(drawDistance + STEP), 0);
      return () => clearTimeout(timer);
    }
  }, [isLoaded, drawDistance]);
  return {drawDistance, onLoad: () => setLoaded(true)};
}
