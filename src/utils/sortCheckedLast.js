/** Returns checklist items in display order: checked ones move to the end. */
export function sortCheckedLast(items) {
  return [
    ...items.filter(item => !item.isChecked),
    ...items.filter(item => item.isChecked),
  ];
}
