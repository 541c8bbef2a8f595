/** The colours that magnets come in. White text on `deep` has a contrast above 4.5. */
export const ENAMELS = [
  { deep: '#912338', bright: '#f08a6c', pale: '#fde7d6' },
  { deep: '#14586e', bright: '#3fb0ba', pale: '#dcf3f0' },
  { deep: '#2d5f33', bright: '#86ba55', pale: '#eef5d5' },
  { deep: '#8a4a0b', bright: '#f2b134', pale: '#fff2cd' },
  { deep: '#2b3f87', bright: '#6f9be8', pale: '#e1ebfc' },
  { deep: '#60307a', bright: '#be86d1', pale: '#f5e6f7' },
  { deep: '#a32c18', bright: '#f4845f', pale: '#d8eff5' },
];
