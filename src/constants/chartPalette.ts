/** The colours of series and pie slices. Neighbours differ in lightness as well as in hue. */
export const CHART_PALETTES = {
  light: ['#016fa6', '#00b679', '#7440c2', '#e8930c', '#d6456f', '#94a3b8', '#00694f', '#7cc9f5'],
  dark: ['#3f9ad9', '#3ddc9f', '#a583ec', '#ffbf70', '#ec6d92', '#b6c5c0', '#1c8a63', '#d6eefc'],
};
