import type {ImportOutcome, StaffPreviewRow} from '@earshot/protocol';

import {formatCount} from '../../text/counts';
import type {Tone} from '../../theme/theme';

export type RowsByOutcome = Record<ImportOutcome, StaffPreviewRow[]>;

export const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  invite: 'live',
  update: 'info',
  unchanged: 'neutral',
  fix: 'danger',
};

export function groupByOutcome(rows: StaffPreviewRow[]): RowsByOutcome {
  const groups: RowsByOutcome = {fix: [], invite: [], update: [], unchanged: []};
  rows.forEach(row => groups[row.outcome].push(row));
  return groups;
}

/** What will happen to a row, with a sentence for each change. */
export function resultsOf({
  outcome,
  problem,
  changes,
  staysDeactivated,
}: StaffPreviewRow): string[] {
  if (problem) {
    return [problem];
  }
  if (changes) {
    return Object.entries({
      Name: changes.fullName,
      'Job title': changes.jobTitle,
      Team: changes.team,
    })
      .filter(([, value]) => value)
      .map(([detail, value]) => `${detail} changes to ${value}`);
  }
  if (outcome === 'invite') {
    return ['Invite'];
  }
  return [staysDeactivated ? 'Stays deactivated' : 'Unchanged'];
}

export function confirmLabel({invite, update}: RowsByOutcome): string {
  const [invites, updates] = [formatCount(invite.length), formatCount(update.length)];
  if (invite.length > 0) {
    return update.length > 0 ? `Invite ${invites} and update ${updates}` : `Invite ${invites}`;
  }
  return update.length > 0 ? `Update ${updates}` : 'Nothing to import';
}
