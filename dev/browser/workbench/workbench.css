.wb {
  display: flex;
  flex: 1;
  justify-content: safe center;
  align-items: center;
  gap: 24px;
  padding: 16px 24px;
  overflow: auto hidden;
  background: linear-gradient(rgb(var(--entry-from)), rgb(var(--entry-to)));
  color: rgb(var(--text));
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.wb :focus-visible {
  outline: 2px solid rgb(var(--brand-text));
  outline-offset: 1px;
}
.wb-phone,
.wb-panel {
  display: flex;
  flex-direction: column;
  height: 100%;
  max-height: 840px;
}

.wb-phone {
  flex: none;
  gap: 6px;
}
.wb-screen {
  position: relative;
  flex: 1;
  box-sizing: content-box;
  width: 360px;
  overflow: hidden;
  border: 9px solid #05080f;
  border-radius: 30px;
  background: rgb(var(--page));
  box-shadow:
    0 0 0 1px rgb(var(--outline) / 60%),
    0 12px 28px rgb(0 0 0 / 20%);
}
.wb-screen iframe,
.wb .wb-lock {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}
.wb .wb-lock {
  background: #05080f;
  color: #d1d5db;
}
.wb-phone figcaption {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding: 0 16px;
  font-weight: 600;
}
.wb-phone figcaption button {
  min-height: 24px;
  color: rgb(var(--secondary));
  font-weight: 400;
  text-decoration: underline;
}

.wb-panel {
  flex: 0 1 700px;
  gap: 12px;
  min-width: 310px;
  padding: 3px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.wb-panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.wb-panel h1 {
  flex: 1;
  font-size: 20px;
  font-weight: 700;
}
.wb-cards {
  columns: 310px;
  column-gap: 12px;
}
.wb-card {
  display: grid;
  gap: 6px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border: 1px solid rgb(var(--divider));
  border-radius: 12px;
  background: rgb(var(--card));
  break-inside: avoid;
  overflow-wrap: anywhere;
}
.wb-card h2 {
  margin-bottom: 2px;
  font-size: 15px;
  font-weight: 700;
}
.wb-card p,
.wb-card small {
  color: rgb(var(--secondary));
  font-size: 13px;
}

.wb .wb-item {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 6px 10px;
  border-radius: 8px;
  background: rgb(var(--page));
  text-align: left;
}
.wb-item span {
  display: grid;
}
.wb-item strong {
  font-weight: 600;
}
.wb-item em {
  flex: none;
  color: rgb(var(--brand-text));
  font-size: 12px;
  font-style: normal;
  font-weight: 600;
}
.wb-code {
  color: rgb(var(--brand-text));
  font-size: 28px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.15em;
}

.wb-pills {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.wb .wb-pill {
  padding: 6px 11px;
  border: 1px solid rgb(var(--outline));
  border-radius: 999px;
  background: rgb(var(--card));
  font-size: 13px;
  font-weight: 500;
}
.wb .wb-pill:hover,
.wb .wb-item:hover {
  background: rgb(var(--brand-tint));
}
.wb .wb-pill[aria-pressed='true'] {
  border-color: transparent;
  background: rgb(var(--brand-fill));
  color: rgb(var(--on-brand));
}

.wb-row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 30px;
  cursor: pointer;
}
.wb-row select {
  width: 108px;
  padding: 4px 6px;
  border: 1px solid rgb(var(--outline));
  border-radius: 8px;
  background: rgb(var(--card));
}
.wb-row input {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 24px 24px no-repeat
    rgb(var(--outline));
  cursor: pointer;
  transition: background-position 0.12s;
}
.wb-row input:checked {
  background-color: rgb(var(--brand-fill));
  background-position: right;
}
