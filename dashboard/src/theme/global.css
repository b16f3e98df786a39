:root {
  --control-height: 2.75rem;
}

@media (pointer: coarse) {
  :root {
    --control-height: 3rem;
  }
}

h1 {
  letter-spacing: -0.02em;
}

/* People's own words, which may be long or run from right to left. */
bdi {
  overflow-wrap: anywhere;
}
