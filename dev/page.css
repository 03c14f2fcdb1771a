/* Unlike a phone, a browser scrolls a box with hidden overflow to reveal what gets the focus. A
   sheet reaches below the screen, so that would push the whole map screen up, for good. */
:has(> [data-testid='map']),
[data-testid='map'] ~ [style*='overflow: hidden'] {
  overflow: clip !important;
}
