/** A panto frame, drawn as a stroke with round caps. The app icon is generated from it too. */
export const logoMark = {
  width: 64,
  height: 28,
  strokeWidth: 3,
  path: 'M5 8C5 4 10 3 16 3S28 4.5 28 10C28 18 24 25 16.5 25S5 18 5 8ZM59 8C59 4 54 3 48 3S36 4.5 36 10C36 18 40 25 47.5 25S59 18 59 8ZM28 9.5Q32 6 36 9.5M1.5 8H5M59 8H62.5',
} as const;
