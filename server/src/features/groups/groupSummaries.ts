import type { GroupSummary, StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { signPhotoUrl } from '../media/photoUrls';

export type GroupSummaryRow = Omit<GroupSummary, 'coverUrl'> & { cover: StoredPhoto | null };

const REFERENCE_COLUMNS = ['groups.id', 'groups.name', 'groups.visibility'];
export const GROUP_SUMMARY_COLUMNS = [
  ...REFERENCE_COLUMNS,
  'groups.locationText',
  'groups.cover',
  'groups.memberCount',
];

function selectGroupJson(db: Knex, groupColumn: string, columns: string[]): Knex.Raw {
  const group = db('groups').where('groups.id', db.ref(groupColumn)).select(columns);
  return db.raw('(select to_json(summary) from ? as summary) as "group"', [group]);
}

/** A select-list item named `group` that gives a `GroupReference` or null. */
export function selectGroupReference(db: Knex, groupColumn: string): Knex.Raw {
  return selectGroupJson(db, groupColumn, REFERENCE_COLUMNS);
}

/** A select-list item named `group` that gives a `GroupSummaryRow` or null. */
export function selectGroupSummary(db: Knex, groupColumn: string): Knex.Raw {
  return selectGroupJson(db, groupColumn, GROUP_SUMMARY_COLUMNS);
}

export function serializeGroup<Row extends GroupSummaryRow>(
  context: ServerContext,
  { cover, ...fields }: Row,
): Omit<Row, 'cover'> & Pick<GroupSummary, 'coverUrl'> {
  return { ...fields, coverUrl: signPhotoUrl(context, cover) };
}
