/* applyTheme.ts sets the custom properties. */
:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  width: 380px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  flex: 1;
  font-size: 17px;
}
h2,
h3,
.price {
  font-size: 15px;
}
h3 {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
a {
  color: inherit;
}
header,
footer {
  position: sticky;
  z-index: 1;
  padding: 8px 16px;
  background: var(--card);
}
header {
  top: 0;
  min-height: 60px;
  border-bottom: 1px solid var(--divider);
}
header img {
  width: 32px;
}
footer {
  bottom: 0;
  display: grid;
  gap: 8px;
  padding-block: 10px;
  border-top: 1px solid var(--divider);
}
footer p {
  color: var(--secondaryText);
  font-size: 12px;
  text-align: center;
  text-wrap: balance;
}
footer a {
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}
header,
.summary,
.actions,
.result,
.section-title {
  display: flex;
  align-items: center;
  gap: 12px;
}
.result,
.section-title {
  justify-content: space-between;
}
.section-title {
  margin-block: -12px;
}
main,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
}
main {
  min-height: 240px;
}
main * {
  /* Keeps a focused control clear of the sticky header and footer. */
  scroll-margin-block: 76px 140px;
}
.card {
  padding: 14px;
  border-radius: var(--radius-md);
  background: var(--card);
  box-shadow: var(--shadow);
}
.hero {
  padding: 20px;
  border-radius: var(--radius-lg);
  background: linear-gradient(135deg, var(--primary), var(--gradientEnd));
  color: var(--onPrimary);
}
.hero h2,
.empty h2 {
  margin-bottom: 6px;
  font-size: 20px;
  font-weight: 600;
}
.empty {
  display: grid;
  justify-items: center;
  margin: auto;
  padding: 16px 24px;
  text-align: center;
  text-wrap: balance;
}
.empty svg {
  width: 72px;
  margin-bottom: 16px;
  padding: 18px;
  border-radius: var(--radius-full);
  background: color-mix(in srgb, currentColor 8%, transparent);
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.5;
}
.empty button {
  min-width: 160px;
  margin-top: 16px;
}
.facts {
  flex: 1;
  /* A right-to-left title also stays beside its photo. */
  text-align: left;
}
.thumbnail {
  flex: none;
  width: 76px;
  height: 76px;
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  background: var(--mutedFill);
}
.thumbnail img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.price {
  margin-top: 2px;
  color: var(--primary);
  font-weight: 700;
}
.secondary,
.notice,
.result p {
  font-size: 13px;
}
.secondary,
label {
  color: var(--secondaryText);
}
.primary {
  color: var(--primary);
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
}
.danger {
  color: var(--danger);
}
.notice {
  padding: 10px 12px;
  border-radius: var(--radius-sm);
  background: color-mix(in srgb, currentColor 8%, transparent);
}
label {
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}
input {
  width: 100%;
  padding: 10px;
  border: 1.5px solid var(--divider);
  border-radius: var(--radius-md);
  background: var(--page);
  color: inherit;
  font:
    800 26px system-ui,
    sans-serif;
  letter-spacing: 6px;
  text-align: center;
  text-transform: uppercase;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}
input:focus-visible {
  outline-offset: -2px;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
button,
.button {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 14px;
  border: 1.5px solid var(--primary);
  border-radius: var(--radius-button);
  background: var(--card);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
:is(button:enabled, .button):hover {
  filter: brightness(0.96);
}
:is(button, .button):is(:disabled, :active) {
  opacity: 0.6;
}
.actions > * {
  flex: 1;
  white-space: nowrap;
}
.solid {
  background: var(--primary);
  color: var(--onPrimary);
}
.link {
  min-width: 44px;
  padding: 0;
  border: 0;
  background: none;
  font-size: 13px;
}
.push-progress {
  display: grid;
  align-content: center;
  gap: 6px;
  min-height: 44px;
}
progress {
  width: 100%;
  height: 6px;
  accent-color: var(--primary);
}
progress[value] {
  overflow: hidden;
  border-radius: 3px;
  appearance: none;
}
progress[value]::-webkit-progress-bar {
  background: var(--mutedFill);
}
progress[value]::-webkit-progress-value {
  background: var(--primary);
  transition: width 0.3s;
}
dialog {
  margin: auto;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
