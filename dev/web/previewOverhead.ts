export const OVERHEAD_MEASURE_NAME = 'previewOverhead';

/** Records the time since `startTime` as a cost of the preview, which the screen benchmark reports separately. */
export function recordPreviewOverhead(startTime: number): void {
  performance.measure(OVERHEAD_MEASURE_NAME, { start: startTime });
}
