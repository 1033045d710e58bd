import { CHART_PALETTES } from '../../../constants/chartPalette';
import { useIsDark } from '../../ui/ThemeProvider';

export function usePalette(): string[] {
  return useIsDark() ? CHART_PALETTES.dark : CHART_PALETTES.light;
}
