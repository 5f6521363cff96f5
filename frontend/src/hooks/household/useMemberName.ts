export const useMemberName =
  () =>
  (_userId: string | null): string =>
    '';
