.link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: var(--control-height);
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-md);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;
}

.account {
  padding: 0.5rem;
  border-radius: var(--mantine-radius-md);
}

.link:hover,
.account:hover {
  background: var(--surface);
}

.link[aria-current='page'] {
  background: var(--mantine-color-accent-light);
  color: var(--mantine-color-accent-text);
}
