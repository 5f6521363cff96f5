export const RATE_REFRESH_SECONDS = 60;
