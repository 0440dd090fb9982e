import { sql } from 'kysely';

/** Returns every row of every table as one lowercase text. */
export async function dumpAllTables({ database }) {
  const { rows } = await sql`select schema_to_xml('public', false, true, '') as dump`.execute(
    database,
  );
  return rows[0].dump.toLowerCase();
}
