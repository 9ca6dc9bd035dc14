export const examMigration = ``;
