import type { ReportTarget, ReportTargetType } from '@kelok/core';
import type { Knex } from 'knex';

/** What a target said when it was reported. */
export interface Snapshot {
  text: string;
  photoIds: string[];
}

type ReportedContent = Snapshot & { authorId: string };

interface TargetDefinition {
  /** The table with the `hidden` column; null for a target that is never hidden. */
  tableName: string | null;
  findContent(db: Knex, viewerId: string, targetId: string): Promise<ReportedContent | undefined>;
}

const TARGET_DEFINITIONS: Partial<Record<ReportTargetType, TargetDefinition>> = {
  user: {
    tableName: null,
    findContent: async (db, _viewerId, id) =>
      db('users')
        .where({ id })
        .first<ReportedContent | undefined>(
          'id as authorId',
          db.raw(`concat_ws(E'\\n', username, bio, "locationText") as text`),
          db.raw(`'{}'::uuid[] as "photoIds"`),
        ),
  },
};

/** Returns undefined when the target does not exist or the viewer cannot see it. */
export async function findReportedContent(
  db: Knex,
  viewerId: string,
  { targetType, targetId }: ReportTarget,
): Promise<ReportedContent | undefined> {
  return TARGET_DEFINITIONS[targetType]?.findContent(db, viewerId, targetId);
}

export async function setTargetHidden(
  db: Knex,
  { targetType, targetId }: ReportTarget,
  hidden: boolean,
): Promise<void> {
  const tableName = TARGET_DEFINITIONS[targetType]?.tableName;
  if (tableName) await db(tableName).where({ id: targetId }).update({ hidden });
}
