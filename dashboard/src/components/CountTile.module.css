.tile {
  display: flex;
  flex-direction: column;
  padding: 0.875rem;
  border-radius: var(--mantine-radius-lg);
}

.tile:hover {
  box-shadow: inset 0 0 0 1px;
}

.tile[aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px;
}

.count {
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.25;
}
