/* The phone names each font file as a family of its own. The weight range prevents a false bold. */
@font-face {
  font-family: Inter-Regular;
  font-weight: 100 900;
  src: url('/static/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 100 900;
  src: url('/static/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  font-weight: 100 900;
  src: url('/static/fonts/Inter-ExtraBold.ttf');
}
