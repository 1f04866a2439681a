:root {
  --brand: #4b2bbd;
  --brand-tint: #f1edff;
  --text: #1d1a29;
  --muted: #635f73;
  --line: #dedbe8;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: #faf9fd;
  color: var(--text);
  font:
    16px/1.45 Inter,
    system-ui,
    sans-serif;
}
a {
  color: inherit;
  text-decoration: none;
}
h1 {
  font-size: 26px;
  line-height: 1.2;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 18px;
}
header,
footer,
nav,
.logo,
.spread,
.actions {
  display: flex;
  align-items: center;
  gap: 12px;
}
header,
.spread {
  justify-content: space-between;
}
header,
footer,
main {
  padding: 12px max(16px, 50% - 540px);
}
header {
  border-bottom: 1px solid var(--line);
  background: white;
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
}
footer,
.actions {
  flex-wrap: wrap;
}
footer,
.muted,
dt {
  color: var(--muted);
  font-size: 14px;
}
main,
.panel,
.form-page,
.fields,
.gallery {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
main {
  flex: 1;
  padding-block: 20px;
}
.logo {
  gap: 8px;
  color: var(--brand);
  font-size: 20px;
  font-weight: 800;
  letter-spacing: -0.03em;
}
.logo img {
  width: 30px;
}
.panel {
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: white;
}
.panels {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  gap: 16px;
}
.narrow,
.form-page {
  width: 100%;
  max-width: 720px;
  margin-inline: auto;
}
.narrow {
  max-width: 420px;
}
.hint,
[role='alert'] {
  padding: 10px 12px;
  border-radius: 8px;
  background: var(--brand-tint);
  font-size: 14px;
}
[role='alert'] {
  background: #fdecec;
  color: #9c1f1f;
}
.price {
  color: var(--brand);
  font-size: 22px;
  font-weight: 700;
}
.description {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
dl {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
  padding-block: 14px;
  border-block: 1px solid var(--line);
}
dt,
.badge {
  text-transform: capitalize;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(190px, 40vw), 1fr));
  gap: 24px 16px;
}
.card {
  position: relative;
  display: flex;
  flex-direction: column;
  font-size: 14px;
}
.card img {
  margin-bottom: 8px;
}
.card img,
.thumbnails img {
  width: 100%;
  aspect-ratio: 4 / 5;
  border-radius: 10px;
  background: var(--line);
  object-fit: cover;
}
.badge {
  position: absolute;
  top: 8px;
  left: 8px;
  padding: 2px 10px;
  border-radius: 99px;
  background: #e4f77a;
  font-weight: 600;
}
.listing {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  align-items: start;
  gap: 20px;
}
.gallery img {
  width: 100%;
  border-radius: 12px;
}
.thumbnails {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(120px, 24vw), 1fr));
  gap: 8px;
}
.thumbnails:empty {
  display: none;
}
