/** Darkens a video behind light text, so that the text keeps its contrast on a white frame. */
export const VIDEO_SCRIM_COLORS = [
  'rgba(14, 12, 10, 0)',
  'rgba(14, 12, 10, 0.14)',
  'rgba(14, 12, 10, 0.46)',
  'rgba(14, 12, 10, 0.66)',
  'rgba(14, 12, 10, 0.76)',
  'rgba(14, 12, 10, 0.82)',
  'rgba(14, 12, 10, 0.86)',
] as const;

/** The background of a control that floats on a video. */
export const VIDEO_CONTROL_STYLE = { backgroundColor: 'rgba(14, 12, 10, 0.62)' };
