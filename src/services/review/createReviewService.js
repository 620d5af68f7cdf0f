import { periodRepository } from '../../database/repositories/periodRepository';
import { reviewRepository } from '../../database/repositories/reviewRepository';
import { createId } from '../../utils/createId';
import { UserFacingError } from '../../utils/errors';
import { callOrganizer } from '../organizing/callOrganizer';
import { combineWithRemarks } from './combineWithRemarks';
import { formatRangeTitle } from './formatRangeTitle';
import { formatReviewCard } from './formatReviewCard';
import { loadReviewDigest } from './loadReviewDigest';
import { loadFigures, loadReviewStats } from './loadReviewStats';

const NO_NOTES_MESSAGE = 'There are no notes to review in this period.';

/** Statistics and generated reviews. Each `range` comes from `getReviewRange`. */
export function createReviewService(dependencies) {
  const { database, settings, region, organizers, share, clock } = dependencies;

  const createScope = range => ({
    range,
    now: clock.now(),
    currency: settings.get().currency,
  });

  /** The `figures` of `range`, its stored `review` or null, and whether it `hasEarlierNotes`. */
  function getOverview(range) {
    return database.read(async connection => ({
      range,
      figures: await loadFigures(connection, createScope(range)),
      review: await reviewRepository.findByPeriod(connection, range),
      hasEarlierNotes: await periodRepository.hasCaptures(connection, {
        start: 0,
        end: range.start,
      }),
    }));
  }

  /** True when `range` has notes and no review. */
  function isReviewDue(range) {
    return database.read(
      async connection =>
        (await periodRepository.hasCaptures(connection, range)) &&
        !(await reviewRepository.findByPeriod(connection, range)),
    );
  }

  function writeText(stats) {
    const formatter = region.getFormatter();
    return callOrganizer(
      dependencies,
      async ({ organizer, isRemote, signal }) => {
        const phoneText = await organizers.device.review(stats, { formatter });
        if (!isRemote) {
          return phoneText;
        }
        const digest = await database.read(connection =>
          loadReviewDigest(connection, stats),
        );
        const remarks = await organizer.review(digest, { signal });
        return combineWithRemarks(
          { phoneText, stats, remarks, digest },
          formatter,
        );
      },
    );
  }

  /** Writes and stores the review of `range`. After a failure, the earlier review remains. */
  async function generateReview(range) {
    const stats = await database.read(connection =>
      loadReviewStats(connection, createScope(range)),
    );
    if (!stats) {
      throw new UserFacingError(NO_NOTES_MESSAGE);
    }
    const review = {
      id: createId(),
      period: range.period,
      startDate: range.startDate,
      endDate: range.endDate,
      dailyCounts: stats.dailyCounts,
      ...(await writeText(stats)),
      createdAt: stats.now,
    };
    await database.runInTransaction(async transaction => {
      // "Delete all data" may have run while the server was writing.
      if (!(await periodRepository.hasCaptures(transaction, range))) {
        throw new UserFacingError(NO_NOTES_MESSAGE);
      }
      await reviewRepository.replace(transaction, review);
    });
    return review;
  }

  function shareReview(review, range) {
    const rangeTitle = formatRangeTitle(
      range,
      region.getFormatter(),
      clock.now(),
    );
    return share.shareText(formatReviewCard(review, rangeTitle));
  }

  return { getOverview, isReviewDue, generateReview, shareReview };
}
