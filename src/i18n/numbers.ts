/** "2,298" */
export const formatNumber = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** With a true minus sign, which screen readers speak. */
export const signed = (number: number) =>
  number < 0 ? `−${-number}` : String(number);
