/* A phone draws no ring around a focused field. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

.toast {
  position: fixed;
  inset: auto 32px 110px;
  padding: 12px 18px;
  border-radius: 22px;
  background: #33353d;
  color: white;
  font: 14px Inter_400Regular;
  text-align: center;
  pointer-events: none;
}
