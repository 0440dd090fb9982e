import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';

/** Reindexes every post and name if they were indexed for another `language`. */
export async function applySearchLanguage(database: Database, language: string): Promise<void> {
  const { rows: stemmers } = await sql<{ name: string; language: string }>`
    select dictname as name, replace(dictname, '_stem', '') as language from pg_ts_dict
    where dictname like '%_stem' or dictname = 'simple' order by dictname`.execute(database);
  const stemmer = stemmers.find((row) => row.language === language)?.name;
  if (stemmer === undefined) {
    const languages = stemmers.map((row) => row.language).join(', ');
    throw new Error(`SEARCH_LANGUAGE must be one of ${languages}, got "${language}"`);
  }
  await database.transaction().execute(async (transaction) => {
    const { numAffectedRows } = await sql`
      update search_settings set stemmer = ${stemmer} where stemmer <> ${stemmer}`.execute(
      transaction,
    );
    if (numAffectedRows) await sql`call rebuild_search_index()`.execute(transaction);
  });
}
