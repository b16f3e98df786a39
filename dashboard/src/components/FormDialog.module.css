/* Keeps the buttons, and the reason that a save failed, in view in a short window. */
.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-block: -0.5rem calc(-1 * var(--mantine-spacing-lg));
  padding-block: 0.75rem var(--mantine-spacing-lg);
  background: var(--mantine-color-body);
}
