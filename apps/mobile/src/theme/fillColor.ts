import { createContext, use } from 'react';
import { useTheme } from './ThemeProvider';

/** True inside a container that is not the page color, such as a card or a sheet. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the fill that distinguishes a control from its container. */
export function useFillColor(): string {
  const { colors } = useTheme();
  return use(IsOnSurfaceContext) ? colors.background : colors.surface;
}
