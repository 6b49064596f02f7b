export const SAMPLE_LOGIN = { email: 'seller@example.test', password: 'shelfwren-dev' };
