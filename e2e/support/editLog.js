// An edit that follows another within a millisecond is dated one millisecond later.
const TIMESTAMP_TOLERANCE_MS = 50;

/**
 * Records edits in real time and tells which values a field may end with. It does not read the
 * timestamps of the sync engine, so it also detects a wrong clock correction.
 */
export function createEditLog() {
  const editsByField = new Map();

  /**
   * `visibleValue` is what the device showed before the edit. `clockError` bounds how far the
   * device's corrected clock is off, and is Infinity if its clock was never corrected.
   */
  function recordEdit({ device, id, fieldName, value, visibleValue, startTime, clockError }) {
    const key = `${id}:${fieldName}`;
    const edits = editsByField.get(key) ?? [];
    const earliestTime = startTime - clockError;
    const latestTime = Date.now() + clockError + TIMESTAMP_TOLERANCE_MS;
    const visibleEdit = findSourceEdit(edits, visibleValue);
    for (const edit of edits) {
      edit.isSuperseded ||=
        edit.device === device || edit === visibleEdit || edit.latestTime < earliestTime;
    }
    editsByField.set(key, [...edits, { device, id, fieldName, value, visibleValue, latestTime }]);
  }

  /** Returns `{ id, fieldName, values }`: the values that no provably later edit replaced. */
  function listAllowedValues() {
    return [...editsByField.values()].map((edits) => ({
      id: edits[0].id,
      fieldName: edits[0].fieldName,
      values: edits.filter((edit) => !edit.isSuperseded).map((edit) => edit.value),
    }));
  }

  return { recordEdit, listAllowedValues };
}

/** Returns the edit that wrote `value`, unless Undo has made its source ambiguous. */
function findSourceEdit(edits, value) {
  const matches = edits.filter((edit) => edit.value === value);
  return matches.length === 1 && value !== edits[0].visibleValue ? matches[0] : undefined;
}
