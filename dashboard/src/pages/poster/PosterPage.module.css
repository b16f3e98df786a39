.page {
  max-width: 46rem;
  margin-inline: auto;
  padding: 1rem;
}

.poster {
  padding: 3rem 1rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-lilac-light);
}

@media print {
  .controls {
    display: none;
  }

  body:has(.poster),
  .poster {
    background: white;
    color: black;
  }
}
