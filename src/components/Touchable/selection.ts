export const selectionProps = (isSelected: boolean | undefined) => ({
  'aria-selected': isSelected,
});
