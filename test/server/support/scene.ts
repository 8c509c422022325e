import { sql } from 'kysely';
import { ON_POSTGRES } from './databases';
import { report, vote } from './hazards';
import { askAbout, flag, listBusiness, moderate, on, say, sell } from './market';

/** Puts something into every table, through the API. The owner is a moderator too. */
export async function furnish(town) {
  const [owner, buyer, pest] = [
    await town.signIn('Moderator'),
    await town.signIn(),
    await town.signIn(),
  ];
  const item = await sell(owner, { description: `Zoë's "desk" \\ 🚗` });
  const business = await listBusiness(owner);
  await owner.call('updateBusiness', on(business, { trackingOn: true }));
  const conversation = await askAbout(buyer, item);
  await say(buyer, conversation);
  await say(owner, conversation, 'Yes', { sharePickup: true });
  const { hazard } = await report(buyer.call);
  await report(buyer.call, { headingDeg: null });
  await vote(pest.call, hazard, 'gone');
  await flag(pest, 'item', item);
  await moderate(owner, 'dismiss', 'item', item);
  await owner.call('blockUser', on(pest));
  return { owner, buyer, pest, item, business, conversation, hazard };
}

export async function tableNames(db): Promise<string[]> {
  const query = ON_POSTGRES
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_schema where type = 'table'`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** The rows of these tables, as sorted JSON. */
export async function dump(db, tables: string[]): Promise<Record<string, string[]>> {
  const rowsOf = async (table) => {
    const rows = await db.selectFrom(table).selectAll().execute();
    return [table, rows.map((row) => JSON.stringify(row)).sort()];
  };
  return Object.fromEntries(await Promise.all(tables.map(rowsOf)));
}
