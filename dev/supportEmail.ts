export const DEV_SUPPORT_EMAIL = 'help@example.com';
