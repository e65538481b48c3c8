@font-face {
  font-family: 'Comfortaa-Bold';
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}
