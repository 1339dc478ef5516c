const MEGABYTE = 1024 * 1024;

/** Every stated limit on input. Each is set above what a contractor really brings. */
export const limits = {
  bodyBytes: 8 * MEGABYTE,
  uploadBytes: 40 * MEGABYTE,
  pixels: 210_000_000,
  importRows: 60_000,
  pageSize: 500,
  nameLength: 200,
  textLength: 20_000,
  options: 3,
  linesPerOption: 500,
  addOnsPerOption: 100,
  taxes: 3,
  milestones: 24,
  measures: 100,
  photosPerItem: 6,
  photosPerEstimate: 60,
  marksPerPhoto: 50,
} as const;

export const inMegabytes = (bytes: number): string => `${Math.round(bytes / MEGABYTE)} MB`;
