export type Heading = {
  /** The direction of the device's top edge, in [0, 360) clockwise from north. */
  degrees: number;
  needsCalibration: boolean;
};
