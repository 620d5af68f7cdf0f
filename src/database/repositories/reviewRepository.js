import { defineTable } from '../defineTable';

/**
 * @typedef {object} Review
 * @property {string} id
 * @property {'week'|'month'} period
 * @property {string} startDate Local date, as yyyy-MM-dd.
 * @property {string} endDate The period's last day.
 * @property {number[]} dailyCounts Utterances on each day, when the review was generated.
 * @property {string} focus
 * @property {string} overdue
 * @property {string} spending
 * @property {string} nextStep
 * @property {number} createdAt
 */

export const reviewTable = defineTable('reviews', {
  columns: [
    'id',
    'period',
    'startDate',
    'endDate',
    'dailyCounts',
    'focus',
    'overdue',
    'spending',
    'nextStep',
    'createdAt',
  ],
  jsonColumns: ['dailyCounts'],
});

export const reviewRepository = {
  ...reviewTable.operations,

  async findByPeriod(connection, { period, startDate }) {
    const [review] = await reviewTable.select(
      connection,
      'WHERE period = ? AND startDate = ?',
      [period, startDate],
    );
    return review ?? null;
  },

  /** Stores `review` as the only one of its period. */
  async replace(transaction, review) {
    await transaction.execute(
      'DELETE FROM reviews WHERE period = ? AND startDate = ?',
      [review.period, review.startDate],
    );
    await reviewTable.operations.insert(transaction, review);
  },
};
