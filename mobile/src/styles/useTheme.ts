import { useColorScheme } from 'react-native';
import { type Theme, THEMES } from './theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
