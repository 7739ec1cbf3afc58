/** In dp. Every marker image is a square, so that its transparent edge completes a touch target. */
export const MARKER_IMAGE_SIZE = 48;

/** Distance in dp from the top of a marker's image to the point that marks its position. */
export const MARKER_ANCHOR_Y = { pin: 44, cluster: 24, stop: 24 };

export const MARKER_Z_INDEX = { stop: 1, cluster: 2, pin: 3 };

/** There is one cluster image per entry; from 10 upwards it reads "10+", "50+" and so on. */
export const CLUSTER_IMAGE_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 50, 100, 1000] as const;
export type ClusterImageCount = (typeof CLUSTER_IMAGE_COUNTS)[number];
