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

/* The system text size. Text without a maxFontSizeMultiplier, such as an icon, keeps its size. */
[dir='auto'] {
  zoom: min(var(--font-scale), var(--max-font-scale, 1));
}

/* As on a phone, text in a row shrinks below its longest word. */
:where([dir='auto']) {
  min-width: 0;
}

/* As on a phone, a smaller nested text does not make its line taller. */
[dir='auto'] > span {
  line-height: 0 !important;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
  /* Scales the text but not the padding. Barlow's x-height is 0.506 em. */
  font-size-adjust: calc(0.506 * var(--font-scale)) !important;
}
