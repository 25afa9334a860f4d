import type { ReportedContent } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { signPhotoUrls } from '../media/photoUrls';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import type { Snapshot } from './reportTargets';

/** A row of the response type `Item`, before its reported content is serialized. */
export type RowWithContent<Item> = Omit<Item, 'author' | 'snapshots'> & {
  author: RiderSummaryRow;
  snapshots: Snapshot[];
};

/** For a query that includes `report_cases`. */
export function selectReportedContent(db: Knex): (string | Knex.Raw)[] {
  const author = selectRiderSummary(db, 'report_cases.authorId', 'author');
  return ['targetType', 'targetId', 'snapshots', author];
}

export function serializeReportedContent(
  context: ServerContext,
  row: RowWithContent<ReportedContent>,
): Pick<ReportedContent, 'author' | 'snapshots'> {
  return {
    author: serializeRiderSummary(context, row.author),
    snapshots: row.snapshots.map(({ text, photos }) => ({
      text,
      photoUrls: signPhotoUrls(context, photos),
    })),
  };
}
