// In ARIA a button is "pressed"; only tabs and options are "selected".
export const selectionProps = (isSelected: boolean | undefined) => ({
  'aria-pressed': isSelected,
});
