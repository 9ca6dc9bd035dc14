export const checksMigration = ``;
