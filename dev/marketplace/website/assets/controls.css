label,
.dropdown {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  font-size: 14px;
  font-weight: 600;
}
input,
textarea,
select,
button[role='combobox'] {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid #b9b4cb;
  border-radius: 8px;
  background: white;
  color: inherit;
  font:
    400 16px/1.4 Inter,
    system-ui,
    sans-serif;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--brand);
  border-radius: 99px;
  background: var(--brand);
  color: white;
  font: inherit;
  font-size: 15px;
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
.secondary {
  background: white;
  color: var(--brand);
}
.link {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button[role='combobox'] {
  justify-content: space-between;
}
button[role='combobox']::after {
  content: '▾';
}
.menu {
  position: absolute;
  top: 100%;
  z-index: 1;
  width: 100%;
  max-height: 280px;
  padding: 6px;
  overflow-y: auto;
  border-radius: 8px;
  background: white;
  box-shadow: 0 8px 28px #1d1a2933;
}
[role='option'] {
  padding: 10px;
  border-radius: 6px;
  font-weight: 400;
  cursor: pointer;
}
[role='option']:hover,
[aria-selected='true'] {
  background: var(--brand-tint);
}
