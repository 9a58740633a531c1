// Not `display: 'none'`, which would drop its views and their scroll positions.
export const hiddenPage = {opacity: 0, pointerEvents: 'none'} as const;
