export const alertsMigration = ``;
