import { THEME_COLORS } from '@/constants/theme';

const { accent: AMBER, primary: OLIVE } = THEME_COLORS.light;

// A pin, 720 units high on a 1024-unit canvas, with a north-east arrow cut out of its head.
const PIN_PATH =
  'M512 152c-150 0-270 120-270 270 0 178 190 364 250 442a25 25 0 0 0 40 0c60-78 250-264 250-442 0-150-120-270-270-270z';
const ARROW_PATH = 'M638 296 342 420l128 44 44 128z';

function drawCanvas(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
}

function drawPin(color: string, scale: number): string {
  return `<path d="${PIN_PATH}${ARROW_PATH}" fill="${color}" fill-rule="evenodd"
    transform="translate(512 518) scale(${scale}) translate(-512 -512)"/>`;
}

const STREET_BACKGROUND = `<rect width="1024" height="1024" fill="${OLIVE}"/>
  <path d="M-200 250h1424M-200 790h1424M190-200v1424M850-200v1424" transform="rotate(-12 512 512)"
    stroke="#4D6626" stroke-width="44"/>`;

/** Android masks adaptive icons; only the central 66 of 108 dp are always visible. */
const ADAPTIVE_SCALE = 0.64;

/** SVG sources by file name. */
export const LOGO_IMAGES = {
  icon: drawCanvas(STREET_BACKGROUND + drawPin(AMBER, 1)),
  'adaptive-icon-background': drawCanvas(STREET_BACKGROUND),
  'adaptive-icon-foreground': drawCanvas(drawPin(AMBER, ADAPTIVE_SCALE)),
  'adaptive-icon-monochrome': drawCanvas(drawPin('#FFFFFF', ADAPTIVE_SCALE)),
  'notification-icon': drawCanvas(drawPin('#FFFFFF', 1.3)),
  splash: drawCanvas(drawPin(AMBER, 1)),
};
