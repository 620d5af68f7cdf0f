const isEqual = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Pairs the values parsed from a corrected text with those parsed from the
 * previous text: equal values first, then the rest in order.
 *
 * @returns {{previousIndex: ?number, changes: object}[]} One match for each of
 *   `values`. `changes` holds the fields that differ; `previousIndex` is null for a new value.
 */
export function matchParsedValues(previousValues, values) {
  const unmatchedIndexes = new Set(previousValues.keys());

  function takePreviousIndex(isMatch) {
    const index = [...unmatchedIndexes].find(candidate =>
      isMatch(previousValues[candidate]),
    );
    unmatchedIndexes.delete(index);
    return index ?? null;
  }

  const equalIndexes = values.map(value =>
    takePreviousIndex(previous => isEqual(previous, value)),
  );
  return values.map((value, index) => {
    const previousIndex = equalIndexes[index] ?? takePreviousIndex(() => true);
    return {
      previousIndex,
      changes: pickChangedFields(previousValues[previousIndex], value),
    };
  });
}

function pickChangedFields(previousValue, value) {
  return Object.fromEntries(
    Object.entries(value).filter(
      ([field]) => !isEqual(previousValue?.[field], value[field]),
    ),
  );
}
