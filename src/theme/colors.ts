/** Colors that are the same in both schemes: the brand surface and anything drawn over a photo. */
const fixedColors = {
  likeIcon: '#ED4956',
  brandBackground: '#0C1015',
  brandText: '#FFFFFF',
  brandTextSecondary: '#B4BDC8',
  mediaBackground: '#000000',
  mediaOverlay: 'rgba(12, 16, 21, 0.72)',
  mediaText: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  screenBackground: '#FFFFFF',
  controlBackground: '#F3F5F7',
  selectedSegment: '#FFFFFF',
  separator: '#DEE2E5',
  inputBorder: '#86909C',
  textPrimary: '#0C1015',
  textSecondary: '#4E5969',
  textTertiary: '#66707C',
  textInverted: '#FFFFFF',
  errorText: '#CE2637',
  errorBackground: '#FFF0F0',
  newsChipText: '#0458C9',
  newsChipBackground: '#E8F3FF',
  eventChipText: '#A14A00',
  eventChipBackground: '#FFF2E5',
  ongoingBadgeText: '#06753A',
  ongoingBadgeBackground: '#E6F7EC',
  toastBackground: '#0C1015',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  screenBackground: '#0C1015',
  controlBackground: '#1A2028',
  selectedSegment: '#343D49',
  separator: '#2A323C',
  inputBorder: '#66707C',
  textPrimary: '#F3F5F7',
  textSecondary: '#B4BDC8',
  textTertiary: '#8F99A5',
  textInverted: '#0C1015',
  errorText: '#FF7A85',
  errorBackground: '#35161A',
  newsChipText: '#7DB7FF',
  newsChipBackground: '#10243D',
  eventChipText: '#FFB36B',
  eventChipBackground: '#35230F',
  ongoingBadgeText: '#5FD68F',
  ongoingBadgeBackground: '#0F2C1B',
  toastBackground: '#343D49',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};
