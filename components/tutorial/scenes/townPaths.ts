// An invented town, as SVG paths in scene coordinates. Routes in the scenes follow these streets.
const STREET_XS = [-215, -130, -45, 40, 130, 215, 300, 385, 470, 555];
const STREET_YS = [-215, -140, -60, 20, 100, 185, 255, 335, 410, 480, 555];

const BLOCK_INSET = 10;

type Rectangle = readonly [x: number, y: number, width: number, height: number];

/** Building footprints, in percent of a block. */
const BLOCK_LAYOUTS: readonly (readonly Rectangle[])[] = [
  [
    [0, 0, 100, 30],
    [0, 0, 28, 100],
    [72, 0, 28, 62],
    [36, 70, 64, 30],
  ],
  [
    [0, 0, 44, 56],
    [52, 0, 48, 34],
    [0, 64, 44, 36],
    [62, 42, 38, 58],
  ],
  [
    [0, 0, 64, 32],
    [72, 0, 28, 100],
    [0, 40, 30, 60],
    [0, 72, 100, 28],
  ],
];

function listIntervals(boundaries: number[]): { start: number; length: number }[] {
  return boundaries.flatMap((boundary, index) => {
    const nextBoundary = boundaries[index + 1];
    if (nextBoundary === undefined) return [];
    return { start: boundary + BLOCK_INSET, length: nextBoundary - boundary - 2 * BLOCK_INSET };
  });
}

function drawBlock([left, top, blockWidth, blockHeight]: Rectangle, layoutIndex: number): string[] {
  const [xScale, yScale] = [blockWidth / 100, blockHeight / 100];
  return (BLOCK_LAYOUTS[layoutIndex % BLOCK_LAYOUTS.length] ?? []).map(
    ([x, y, width, height]) =>
      `M${left + x * xScale} ${top + y * yScale}h${width * xScale}v${height * yScale}h${-width * xScale}z`,
  );
}

export const TOWN_PATHS = {
  buildings: listIntervals(STREET_XS)
    .flatMap((column, columnIndex) =>
      listIntervals(STREET_YS).flatMap((row, rowIndex) =>
        drawBlock([column.start, row.start, column.length, row.length], columnIndex + 2 * rowIndex),
      ),
    )
    .join(''),
  minorRoads: [
    ...STREET_XS.map((x) => `M${x} -215v770`),
    ...STREET_YS.map((y) => `M-215 ${y}h770`),
  ].join(''),
  majorRoads: 'M-215 185h770M300 -215v400',
  parks: 'M-37 196h244v51h-244zM138 -52h69v64h-69z',
  parkPaths: 'M-37 240C20 240 30 206 85 212S160 240 207 204M138 4L207 -44',
  water: 'M560 204H372C322 204 316 232 314 270S290 346 236 352S140 396 134 560H560z',
};
