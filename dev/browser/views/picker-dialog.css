.picker-dialog {
  width: min(320px, 100vw - 32px);
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: rgb(var(--card));
  color: rgb(var(--text));
  font:
    600 18px system-ui,
    sans-serif;
}
.picker-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.picker-dialog input {
  display: block;
  width: 100%;
  min-height: 56px;
  margin: 12px 0 16px;
  padding: 0 12px;
  border: 2px solid rgb(var(--outline));
  border-radius: 8px;
  background: rgb(var(--field));
  color: inherit;
  font:
    400 20px system-ui,
    sans-serif;
}
.picker-dialog footer {
  display: flex;
  gap: 8px;
}
.picker-dialog button {
  flex: 1;
  min-height: 48px;
  border-radius: 12px;
  font-size: 16px;
}
.picker-dialog button[type='submit'] {
  background: rgb(var(--text));
  color: rgb(var(--card));
}
