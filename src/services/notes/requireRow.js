import { UserFacingError } from '../../utils/errors';

/** `repository.findById` for a row that the user acts on, which may have been deleted meanwhile. */
export async function requireRow(connection, repository, id) {
  const row = await repository.findById(connection, id);
  if (!row) {
    throw new UserFacingError(
      'That’s no longer here. It was deleted or merged.',
      { code: 'notFound' },
    );
  }
  return row;
}
