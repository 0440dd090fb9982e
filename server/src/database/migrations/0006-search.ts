export const searchMigration = `select 1`;
