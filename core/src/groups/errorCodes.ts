export const GROUP_ERROR_STATUSES = {
  not_group_member: 403,
  not_group_admin: 403,
  removed_from_group: 403,
  invite_code_not_found: 404,
  last_group_admin: 409,
  group_stays_private: 409,
  too_many_groups: 409,
} as const;
