:root {
  color-scheme: light dark;
  accent-color: #008b8b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
  background: light-dark(#eef4f4, #07090a);
}
.phone {
  position: relative;
  flex: none;
  box-sizing: border-box;
  width: 414px;
  height: min(868px, 96vh);
  padding: 40px 0 20px;
  overflow: hidden;
  border: 12px solid light-dark(#15191c, #2b3137);
  border-radius: 56px;
  background: linear-gradient(light-dark(#fff, #101214) 50%, light-dark(#f8f9fa, #1a1f23) 50%);
  box-shadow: 0 20px 60px #0004;
}
.phone::before {
  content: '';
  position: absolute;
  top: 8px;
  left: calc(50% - 52px);
  width: 104px;
  height: 24px;
  border-radius: 12px;
  background: #000;
}
body:has(.screen-off) .phone {
  filter: brightness(0.08);
  pointer-events: none;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
aside {
  width: 360px;
  height: min(868px, 96vh);
  overflow-y: auto;
}
h1,
h2 {
  font: 24px 'Comfortaa-Bold';
  margin: 8px 0;
}
h2 {
  font-size: 16px;
  margin: 0;
}
section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #15191c);
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
button,
select {
  padding: 6px 14px;
  border: 1px solid light-dark(#d3d3d3, #2b3137);
  border-radius: 999px;
  background: light-dark(#f8f9fa, #1a1f23);
  font: inherit;
  cursor: pointer;
}
button[aria-pressed='true'] {
  border-color: #40e0d0;
  background: #40e0d0;
  color: #062b2b;
}
p {
  margin: 0;
  color: light-dark(#666, #a9b1ba);
}
@media (width >= 1200px) {
  aside {
    display: grid;
    grid-template-columns: 360px 300px;
    align-items: start;
    gap: 16px;
    width: auto;
  }
}
