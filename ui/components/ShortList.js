import { useState } from 'react';
import Button from './Button';

const SHOWN_AT_FIRST = 5;

/** The first few of a list, and a button for the rest. */
export default function ShortList({ items, renderItem }) {
  const [isOpen, setIsOpen] = useState(false);
  const isCut = !isOpen && items.length > SHOWN_AT_FIRST + 1;
  return (
    <>
      {(isCut ? items.slice(0, SHOWN_AT_FIRST) : items).map(renderItem)}
      {isCut && (
        <Button kind="plain" label={`Show all ${items.length}`} onPress={() => setIsOpen(true)} />
      )}
    </>
  );
}
