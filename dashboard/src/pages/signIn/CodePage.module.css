input.digits {
  height: 4rem;
  font-size: 1.75rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}
