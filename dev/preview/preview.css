/* Styles for the browser's versions of system UI. */
dialog {
  width: min(320px, 100vw - 88px);
  padding: 24px 24px 12px;
  border: 1px solid #8884;
  border-radius: 16px;
  font: 15px/1.4 Inter_400Regular;
}

dialog::backdrop {
  background: #0009;
}

dialog h2 {
  margin: 0;
  font: 17px Inter_700Bold;
}

dialog form {
  display: flex;
  justify-content: end;
}

dialog button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  font: 15px Inter_600SemiBold;
}

dialog .destructive {
  border-radius: 12px;
  background: #b91c1c;
  color: #fff;
}

input[type^='date'] {
  box-sizing: border-box;
  max-width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--fieldBorder);
  border-radius: 12px;
  background: var(--surface);
  color: var(--foreground);
  font: 15px Inter_400Regular;
}

input:not([type^='date']),
textarea {
  outline: none;
}

/* On a phone, text shrinks only if its style says so, and then even below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
