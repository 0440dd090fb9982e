// Every fragment reads a relation named `users`.

export const IS_SUSPENDED_SQL = '((users.suspended_until > now()) is true)';

export const IS_ACTIVE_MODERATOR_SQL = `(users.is_moderator and not ${IS_SUSPENDED_SQL})`;

/** False for incomplete and deleted accounts, and for a source's author, which has no address. */
export const IS_MEMBER_SQL = `(users.display_name is not null and users.email like '%@%')`;
