/** "2,298" */
export const formatNumber = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');
