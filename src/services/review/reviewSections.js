/** The text sections of a review in display order, by field name. */
export const REVIEW_SECTION_LABELS = {
  focus: 'Focus',
  overdue: 'Overdue',
  spending: 'Spending',
  nextStep: 'Next step',
};
