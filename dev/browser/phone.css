/* A frame has no safe area. These are the insets of the iPhones that the panel's sizes match. */
:root {
  --safe-area: 47px 0 34px;

  @media (max-width: 320px) {
    --safe-area: 20px 0 0;
  }

  @media (min-width: 430px) {
    --safe-area: 59px 0 34px;
  }
}

[style*='safe-area-inset-top'] {
  padding: var(--safe-area) !important;
}

/* Approximates the system text size: icons keep their size, but maxFontSizeMultiplier is ignored. */
[dir='auto']:not([style*='font-family: material']) {
  zoom: var(--font-scale);
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
