body {
  margin: 0;
  background: #0b0918;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* On a phone, a covered screen keeps its layout. Without one its rows measure nothing, and a list draws them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
