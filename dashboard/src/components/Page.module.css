/* Buttons that have to wrap fill their lines. */
.actions > * {
  flex-grow: 1;
}
