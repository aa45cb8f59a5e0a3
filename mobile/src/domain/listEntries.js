/**
 * Flattens `groups` of `{ key, rows, footer? }` for a virtualized list. A collapsed group keeps its
 * header and footer. `position` is an entry's index within its group.
 */
export function buildListEntries(groups, collapsedKeys) {
  return groups.flatMap((group) => {
    const isCollapsed = collapsedKeys.has(group.key);
    const rows = isCollapsed ? [] : group.rows;
    const lastPosition = rows.length + (group.footer ? 1 : 0);

    function buildEntry(type, key, position, row) {
      return { type, key, position, row, group, isCollapsed, isLast: position === lastPosition };
    }

    return [
      buildEntry("header", group.key, 0),
      ...rows.map((row, index) => buildEntry("row", row.id, index + 1, row)),
      ...(group.footer ? [buildEntry("footer", `${group.key}-footer`, lastPosition)] : []),
    ];
  });
}
