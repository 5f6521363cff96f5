export const FREE_DAILY_QUESTIONS = 3;
