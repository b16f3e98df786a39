.button {
  height: var(--control-height);
  font-weight: 600;
}

.button[data-variant='ink']:not([data-disabled]) {
  background: var(--mantine-color-text);
  color: var(--mantine-color-body);
}

.button[data-variant='ink']:not([data-disabled]):hover {
  background: color-mix(in srgb, var(--mantine-color-text) 84%, var(--mantine-color-body));
}

/* Mantine centres it with a transition, which reduced motion turns off. */
.buttonLoader {
  transform: translate(-50%, -50%);
}

.button[data-variant='ink'] .buttonLoader {
  --button-color: var(--mantine-color-body);
}

.button[data-variant='subtle'] {
  padding-inline: 0.625rem;
}

.input {
  height: var(--control-height);
  font-size: 1rem;
}

.input[data-variant='default']:not(:focus, [data-error]) {
  border-color: var(--mantine-color-default-border);
}

.input[data-variant='filled'] {
  background: var(--surface);
}

.label {
  margin-bottom: 0.375rem;
  font-weight: 600;
}

.note {
  margin-top: 0.375rem;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.35;
}

.badge {
  height: auto;
  padding: 0.1875rem 0.625rem;
  border-radius: 0.8125rem;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.badgeLabel {
  overflow: visible;
  text-align: start;
  text-box-trim: none;
  white-space: normal;
}

.menuItem {
  min-height: var(--control-height);
}

.dialog {
  border: 1px solid var(--divider);
}

.dialogTitle {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.heading {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
}

.cell {
  height: 3.875rem;
}
