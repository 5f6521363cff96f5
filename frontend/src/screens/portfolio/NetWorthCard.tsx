export const NetWorthCard = () => null;
