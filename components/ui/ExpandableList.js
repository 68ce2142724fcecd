import { useState } from 'react';
import Button from './Button';

/** Renders the first `initialCount` of `items`, and a button for the rest. `noun` names them, in the plural. */
export default function ExpandableList({ items, initialCount, noun, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button would take the space of the one item that it hid.
  const isCollapsed = !isExpanded && items.length > initialCount + 1;
  return (
    <>
      {(isCollapsed ? items.slice(0, initialCount) : items).map(renderItem)}
      {isCollapsed && (
        <Button
          isCompact
          variant="text"
          label={`Show all ${items.length} ${noun}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
