import {startTransition, useEffect, useState} from 'react';

const FIRST_ROWS = 40;
const ROWS_PER_STEP = 10;

/** How many of a long run of rows to draw: a screenful now, the rest between taps. */
export function useGrowingCount(total: number) {
  const [count, setCount] = useState(FIRST_ROWS);
  if (total === 0 && count > FIRST_ROWS) {
    // Rows that were put away come back gradually too.
    setCount(FIRST_ROWS);
  }
  const isGrowing = count < total;
  useEffect(() => {
    if (isGrowing) {
      const grow = () => startTransition(() => setCount(count + ROWS_PER_STEP));
      const timer = setTimeout(grow, 0);
      return () => clearTimeout(timer);
    }
  }, [count, isGrowing]);
  return count;
}
