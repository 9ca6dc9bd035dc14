export const deadlinesMigration = ``;
