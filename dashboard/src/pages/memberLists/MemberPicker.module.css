.list {
  height: clamp(11rem, 34dvh, 22rem);
  padding: 0.25rem;
  overflow-y: auto;
  border: 1px solid var(--divider);
  border-radius: var(--mantine-radius-md);
}

.choice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-height: 3.25rem;
  padding: 0.25rem 0.625rem;
}

.choice:hover {
  background: var(--surface);
}
